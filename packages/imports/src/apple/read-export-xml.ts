import { ImportError } from '../import-error';
import { gigabytes, LIMITS } from '../limits';
import type { ReadOptions } from '../read/byte-source';
import type { HealthImport } from '../read/health-import';
import { ExportHandler } from './export-handler';
import { XmlStream } from './xml-stream';

/** Reads an export's XML of this size, whose bytes `pour` writes in order. */
export async function readExportXml(
  size: number,
  { zone, signal, onProgress }: ReadOptions,
  pour: (write: (bytes: Uint8Array) => void) => Promise<unknown>,
): Promise<HealthImport> {
  if (size > LIMITS.exportBytes) {
    throw new ImportError(`The export holds more than ${gigabytes(LIMITS.exportBytes)} of XML.`);
  }
  const handler = new ExportHandler();
  const xml = new XmlStream(handler);
  let done = 0;
  await pour((bytes) => {
    signal?.throwIfAborted();
    xml.write(bytes);
    onProgress?.((done += bytes.length) / size);
  });
  xml.end();
  return handler.finish(zone);
}
