import type { Sample, SleepRecord, WorkoutRecord } from '@recovery/core';
import { decode } from 'saxen';
import { LIMITS } from '../limits';
import { checkSourceCount, type Collector } from '../read/collector';
import { APPLE_WATCH } from './sources';
import type { Attributes } from './xml-stream';

type ExportedRecord = Sample | SleepRecord | WorkoutRecord;

interface Source {
  name: string;
  /** What its name, or the device on any of its records, has shown so far. */
  watch: boolean;
  phone: boolean;
}

const WATCH_NAME = /apple watch/i;
const WATCH_DEVICE = /name:Apple\sWatch|hardware:Watch\d/;
const PHONE_DEVICE = /name:iPhone|hardware:iPhone/;
const DEVICE_SOFTWARE = /software:([\d.]+)/;

/** A watch always names its device on these, or does not measure them. */
const NEVER_WAITS = new Set(['hr', 'steps', 'bp_sys', 'bp_dia', 'glucose', 'cycle']);
const MOST_WAITING = 300_000;

/** A slice of a string keeps the whole piece of XML that it came from in memory. */
export const detach = (slice: string): string => [...slice].join('');

/**
 * Whether the watch itself wrote a record. An app that runs on the watch can name it as the device
 * of its own sleep and workouts, but gives its own version and not the watch's.
 */
function showsWatch(record: ExportedRecord, { device, sourceVersion }: Attributes): boolean {
  if (device === undefined || !WATCH_DEVICE.test(device)) return false;
  const software = DEVICE_SOFTWARE.exec(device)?.[1];
  return 'value' in record || !software || !sourceVersion || software === sourceVersion;
}

/** A phone that saves a reading for its watch is still no watch: their steps must never add up. */
const nameOf = ({ name, watch, phone }: Source) => (watch && !phone ? APPLE_WATCH : name);

/**
 * Gives each record its source, with all Apple Watches as one. A watch's sleep and resting heart
 * rate often name no device, so they wait until another record may have shown what their source is.
 */
export class ExportSources {
  private readonly byWrittenName = new Map<string, Source>();
  private waiting: [ExportedRecord, Source][] = [];

  constructor(private readonly collector: Collector) {}

  add(record: ExportedRecord, attributes: Attributes): void {
    const source = this.named(attributes.sourceName ?? '');
    if (showsWatch(record, attributes)) {
      source.watch = true;
      return this.pass(record, APPLE_WATCH);
    }
    source.phone ||= PHONE_DEVICE.test(attributes.device ?? '');
    if ('type' in record && NEVER_WAITS.has(record.type)) this.pass(record, nameOf(source));
    else if (this.waiting.push([record, source]) >= MOST_WAITING) this.flush();
  }

  flush(): void {
    for (const [record, source] of this.waiting) this.pass(record, nameOf(source));
    this.waiting = [];
  }

  private pass(record: ExportedRecord, source: string): void {
    record.source = source;
    if (source === APPLE_WATCH && 'type' in record && record.type === 'rhr') {
      record.provisional = true;
    }
    this.collector.add(record);
  }

  private named(whole: string): Source {
    const written = whole.slice(0, LIMITS.nameLength);
    let source = this.byWrittenName.get(written);
    if (!source) {
      const key = detach(written);
      const name = decode(key).replace(/\s+/g, ' ').trim() || 'Unknown source';
      this.byWrittenName.set(key, (source = { name, watch: WATCH_NAME.test(name), phone: false }));
      checkSourceCount(this.byWrittenName.size);
    }
    return source;
  }
}
