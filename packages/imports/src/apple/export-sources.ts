import type { Sample, SleepRecord, WorkoutRecord } from '@recovery/core';
import { decode } from 'saxen';
import { LIMITS } from '../limits';
import { checkSourceCount, type Collector } from '../read/collector';
import { APPLE_WATCH } from './sources';
import type { Attributes } from './xml-stream';

type ExportedRecord = Sample | SleepRecord | WorkoutRecord;

interface Source {
  name: string;
  isWatch: boolean;
}

const WATCH_NAME = /apple watch/i;
const WATCH_DEVICE = /name:Apple\sWatch|hardware:Watch\d/;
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
    source.isWatch ||= showsWatch(record, attributes);
    if (source.isWatch || ('type' in record && NEVER_WAITS.has(record.type))) {
      this.pass(record, source);
    } else if (this.waiting.push([record, source]) >= MOST_WAITING) this.flush();
  }

  flush(): void {
    for (const [record, source] of this.waiting) this.pass(record, source);
    this.waiting = [];
  }

  private pass(record: ExportedRecord, { name, isWatch }: Source): void {
    record.source = isWatch ? APPLE_WATCH : name;
    if (isWatch && 'type' in record && record.type === 'rhr') record.provisional = true;
    this.collector.add(record);
  }

  private named(whole: string): Source {
    const written = whole.slice(0, LIMITS.nameLength);
    let source = this.byWrittenName.get(written);
    if (!source) {
      const key = detach(written);
      const name = decode(key).replace(/\s+/g, ' ').trim() || 'Unknown source';
      this.byWrittenName.set(key, (source = { name, isWatch: WATCH_NAME.test(name) }));
      checkSourceCount(this.byWrittenName.size);
    }
    return source;
  }
}
