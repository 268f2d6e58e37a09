import { Duplex } from 'node:stream';
import { createGunzip, createInflateRaw, type ZlibOptions } from 'node:zlib';

const MB = 1024 * 1024;
const OPTIONS = { chunkSize: MB, readableHighWaterMark: 4 * MB, writableHighWaterMark: MB };

/**
 * Node's own `DecompressionStream` returns to the main thread for every 16 KB, so it waits on the
 * parser. With large chunks zlib inflates on its thread while the last chunk is being parsed.
 */
export class ThreadedInflater {
  readonly readable: ReadableStream;
  readonly writable: WritableStream;

  constructor(format: string) {
    const create = format === 'gzip' ? createGunzip : createInflateRaw;
    const { readable, writable } = Duplex.toWeb(create(OPTIONS as ZlibOptions));
    this.readable = readable as ReadableStream;
    this.writable = writable;
  }
}
