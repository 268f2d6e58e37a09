import { unpack } from '@recovery/core';
import { BlobReader, BlobWriter, ZipWriter } from '@zip.js/zip.js/lib/zip-core-custom.js';
import { readHealthData } from '../src';

export async function read(content, options = {}) {
  const result = await readHealthData(new Blob([content]), options);
  return { ...result, ...unpack(result.packs) };
}

export async function zipOf(entries, options = {}) {
  const writer = new ZipWriter(new BlobWriter(), { useWebWorkers: false, ...options });
  for (const [name, content] of Object.entries<BlobPart>(entries)) {
    await writer.add(name, new BlobReader(new Blob([content])));
  }
  return new Uint8Array(await (await writer.close()).arrayBuffer());
}

export function element(name, attributes, children = '') {
  const written = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${value}"`)
    .join('');
  return children ? `<${name}${written}>\n ${children}\n</${name}>` : `<${name}${written}/>`;
}

const times = { startDate: '2026-03-14 09:00:00 +0100', endDate: '2026-03-14 09:30:00 +0100' };
const usual = { sourceName: 'Band', ...times };

export const quantity = (type, value, unit, more = {}, children = '') =>
  element(
    'Record',
    { type: `HKQuantityTypeIdentifier${type}`, ...usual, unit, value, ...more },
    children,
  );

export const category = (type, value, more = {}, children = '') =>
  element(
    'Record',
    { type: `HKCategoryTypeIdentifier${type}`, ...usual, value, ...more },
    children,
  );

export const pulse = (more = {}, children = '') =>
  quantity('HeartRate', 60, 'count/min', more, children);

export const sleep = (stage, more = {}, children = '') =>
  category('SleepAnalysis', `HKCategoryValueSleepAnalysis${stage}`, more, children);

export const workout = (type, more = {}, children = '') =>
  element(
    'Workout',
    { workoutActivityType: `HKWorkoutActivityType${type}`, ...usual, ...more },
    children,
  );

export const zoneNote = (value) => element('MetadataEntry', { key: 'HKTimeZone', value });

export const exportOf = (...elements) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<HealthData locale="en_GB">\n${elements.join('\n')}\n</HealthData>\n`;
