import type { HeldFile } from './held-file';

export const formPart = ({ name, mimeType, bytes }: HeldFile): Blob =>
  new File([bytes as BlobPart], name, { type: mimeType });
