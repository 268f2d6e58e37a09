/** A fault in the member's file. The message is one sentence, fit to show as it is. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
}
