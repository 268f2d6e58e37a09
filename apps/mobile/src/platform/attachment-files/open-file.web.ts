import { ATTACHMENT_TYPES } from '@recovery/contract/rules';
import type { HeldFile } from './held-file';

const READING_TIME_MS = 10 * 60_000;

/** Shows the file in a new tab. */
export async function openFile({ mimeType, bytes }: HeldFile): Promise<void> {
  // A blob runs with the app's origin, so a restored file must never be taken for a page.
  const type = ATTACHMENT_TYPES.includes(mimeType) ? mimeType : 'application/octet-stream';
  const url = URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
  setTimeout(() => URL.revokeObjectURL(url), READING_TIME_MS);
  if (!window.open(url)) throw new Error('The browser blocked the new tab.');
}
