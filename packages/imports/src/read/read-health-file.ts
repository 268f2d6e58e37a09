import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { parseHealthFile } from '../health-file/parse-health-file';
import { ImportError } from '../import-error';
import { LIMITS, megabytes } from '../limits';
import { deviceZone } from '../zones';
import { bytesOf, type ByteSource, type ReadOptions } from './byte-source';
import { Collector } from './collector';
import { finishImport, type HealthImport } from './health-import';

export async function readHealthFile(
  file: ByteSource,
  options: ReadOptions,
): Promise<HealthImport> {
  if (file.size > LIMITS.healthFileBytes) {
    throw new ImportError(`The health file is larger than ${megabytes(LIMITS.healthFileBytes)}.`);
  }
  const text = legacyHookDecode(await bytesOf(file, 0, file.size));
  const { samples, sleep, workouts, zones, ...member } = parseHealthFile(text);
  options.signal?.throwIfAborted();
  const collector = new Collector();
  for (const records of [samples, sleep, workouts]) {
    for (const record of records) collector.add(record);
  }
  const named = zones.length > 0;
  return finishImport(collector, {
    ...member,
    format: 'healthFile',
    zones: named ? zones : [{ from: 0, zone: options.zone ?? deviceZone() }],
    zoneBasis: named ? 'file' : options.zone ? 'asked' : 'device',
  });
}
