import type { HeldFile } from './held-file';

/** React Native cannot make a Blob from bytes, but Expo's fetch sends any part that has `bytes()`. */
export const formPart = ({ name, mimeType, bytes }: HeldFile) =>
  ({ name, type: mimeType, bytes: async () => bytes }) as unknown as Blob;
