import { DrizzleQueryError } from 'drizzle-orm';

/** A storage failure whose message can be shown to the member as it is. */
export class StorageError extends Error {
  override name = 'StorageError';
}

const outOfSpace = /disk is full|SQLITE_FULL|quota|no space/i;

/** Also takes off Drizzle's wrapping, whose message holds the whole statement with its values. */
export function explainStorageError(wrapped: unknown): unknown {
  const error = wrapped instanceof DrizzleQueryError ? wrapped.cause : wrapped;
  if (!outOfSpace.test(String(error))) return error;
  return new StorageError('Storage on this device is full. Free some space and try again.', {
    cause: error,
  });
}

export function throwExplained(error: unknown): never {
  throw explainStorageError(error);
}
