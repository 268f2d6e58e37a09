/** The part of a `Blob` that reading needs, so that a file of any size can stand in for one. */
export interface ByteSource {
  size: number;
  slice(start: number, end: number): { arrayBuffer(): Promise<ArrayBuffer> };
}

export interface ReadOptions {
  /** The zone to use if the file names none. */
  zone?: string;
  signal?: AbortSignal;
  /** Called often, with a share from 0 to 1. */
  onProgress?: (share: number) => void;
}

export async function bytesOf(file: ByteSource, start: number, end: number): Promise<Uint8Array> {
  return new Uint8Array(await file.slice(start, Math.min(end, file.size)).arrayBuffer());
}

/** UTF-8, unless a byte order mark says that Windows saved the file as UTF-16. */
export function decoderFor([first, second]: Uint8Array): TextDecoder {
  if (first === 0xff && second === 0xfe) return new TextDecoder('utf-16le');
  return new TextDecoder(first === 0xfe && second === 0xff ? 'utf-16be' : 'utf-8');
}
