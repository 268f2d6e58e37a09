import {
  type HealthRecords,
  SAMPLE_UNITS,
  type SampleKind,
  type SleepRecord,
  type WorkoutRecord,
} from '@recovery/core';
import type { ZoneChange } from '../zones';

/** What a health file says, with times in milliseconds and values in core's units. */
export interface HealthData extends HealthRecords {
  birthYear?: number;
  maxHeartRate?: number;
  zones: ZoneChange[];
}

type Written<T> = Omit<T, 'start' | 'end'> & { start: string; end: string };

/** A health file as it is written. */
export interface HealthFile {
  birthYear?: number;
  maxHeartRate?: number;
  zones: { from: string; zone: string }[];
  samples: (SampleKind & { value: number; unit: string; start: string; end?: string })[];
  sleep: Written<SleepRecord>[];
  workouts: Written<WorkoutRecord>[];
}

const iso = (instant: number) => new Date(instant).toISOString().replace('.000Z', 'Z');

export function toHealthFile({ zones, samples, sleep, workouts, ...rest }: HealthData): HealthFile {
  return {
    ...rest,
    zones: zones.map(({ from, zone }) => ({ from: iso(from), zone })),
    samples: samples.map(({ start, end, ...sample }) => ({
      ...sample,
      unit: SAMPLE_UNITS[sample.type],
      start: iso(start),
      ...(end === start ? {} : { end: iso(end) }),
    })),
    sleep: sleep.map((record) => ({ ...record, start: iso(record.start), end: iso(record.end) })),
    workouts: workouts.map((one) => ({ ...one, start: iso(one.start), end: iso(one.end) })),
  };
}
