import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { join } from 'node:path';
import { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { PackBuilder } from '@recovery/core';
import { ZipWriter } from '@zip.js/zip.js/lib/zip-core-custom.js';
import { sampleMember, type SampleOptions } from '../src/sample';
import { type ExportContent, exportXml } from './export-xml';

/** A day of the sample member with its unread records. */
const BYTES_A_DAY = 590_000;

export function sampleContent(options: SampleOptions): ExportContent {
  const { days, zones, birthYear } = sampleMember(options);
  const builder = new PackBuilder();
  for (const records of days) builder.add(records);
  return { packs: builder.finish(), zones, birthYear, now: options.now };
}

/** Writes the sample member's export, of about this much XML, into a folder, bare and zipped. */
export async function generateExport(folder: string, megabytes: number, now: number) {
  const days = Math.ceil((megabytes * 1e6) / BYTES_A_DAY);
  const xml = join(folder, 'export.xml');
  const zip = join(folder, 'export.zip');
  await pipeline(exportXml(sampleContent({ now, days })), createWriteStream(xml));
  const writer = new ZipWriter(Writable.toWeb(createWriteStream(zip)), { useWebWorkers: false });
  const bytes = Readable.toWeb(createReadStream(xml)) as ReadableStream;
  await writer.add('apple_health_export/export.xml', bytes);
  await writer.close();
  return { xml, zip, days, xmlBytes: statSync(xml).size };
}
