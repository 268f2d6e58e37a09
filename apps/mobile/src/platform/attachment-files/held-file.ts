/** A file whose bytes are in memory. */
export interface HeldFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}
