import { CYCLE_FLOWS, DAY, HOUR, type Sample, type SampleType } from '@recovery/core';
import type { RecordResult, RecordType } from 'react-native-health-connect';
import type { Sourced } from '../health-source';
import { type HealthConnect, readAll } from './library';
import { type NativeRecord, origin, spanOf } from './origin';

type Reading = Sourced<Omit<Sample, 'type'>>;

interface Reader {
  /** The first names the permission. */
  recordTypes: [RecordType, ...RecordType[]];
  read(connect: HealthConnect, from: number, to: number): Promise<Reading[]>;
}

// By Health Connect's `flow`.
const FLOWS = ['unspecified', 'light', 'medium', 'heavy'] as const;
const LONGEST_PERIOD = 31 * DAY;

function reader<Type extends RecordType>(
  recordType: Type,
  convert: (record: RecordResult<Type>) => Reading | Reading[],
  longest = 0,
): Reader {
  return {
    recordTypes: [recordType],
    read: async (connect, from, to) =>
      (await readAll(connect, recordType, from, to, longest)).flatMap((record) => convert(record)),
  };
}

const reading = (record: NativeRecord, value: number): Reading => ({ ...origin(record), value });

function heartRates(record: RecordResult<'HeartRate'>): Reading[] {
  const series = origin(record);
  return record.samples.map((beat) => ({ ...series, ...spanOf(beat), value: beat.beatsPerMinute }));
}

/** One app can write the same steps from a phone and a watch, so each device is its own source. */
function steps(record: RecordResult<'Steps'>): Reading {
  const counted = reading(record, record.count);
  const device = record.metadata?.device;
  const name = device?.model || device?.type;
  return name ? { ...counted, source: `${counted.source} (${name})` } : counted;
}

const flows = reader(
  'MenstruationFlow',
  (record) => reading(record, CYCLE_FLOWS.indexOf(FLOWS[record.flow ?? 0] ?? 'unspecified')),
  DAY,
);

/** One reading a day. Later days are placed clear of midnight, in case the clocks change. */
function periodDays(record: NativeRecord): Reading[] {
  const period = reading(record, CYCLE_FLOWS.indexOf('unspecified'));
  const days = Math.max(1, Math.round((period.end - period.start) / DAY));
  return Array.from({ length: days }, (_, day) => {
    const time = period.start + day * DAY + (day > 0 ? 2 * HOUR : 0);
    return { ...period, start: time, end: time };
  });
}

const periods = reader('MenstruationPeriod', periodDays, LONGEST_PERIOD);

/** Some apps write only the period. A flow logged for one of its days says more, so it wins. */
const cycle: Reader = {
  recordTypes: ['MenstruationFlow', 'MenstruationPeriod'],
  async read(connect, from, to) {
    const logged = await flows.read(connect, from, to + DAY);
    const unlogged = (day: Reading) =>
      !logged.some(({ start }) => start >= day.start - 3 * HOUR && start < day.start + 21 * HOUR);
    return [...logged, ...(await periods.read(connect, from, to)).filter(unlogged)];
  },
};

export const SAMPLE_READERS: Record<SampleType, Reader> = {
  hrv: reader('HeartRateVariabilityRmssd', (record) => ({
    ...reading(record, record.heartRateVariabilityMillis),
    method: 'rmssd',
  })),
  rhr: reader('RestingHeartRate', (record) => reading(record, record.beatsPerMinute)),
  resp: reader('RespiratoryRate', (record) => reading(record, record.rate)),
  spo2: reader('OxygenSaturation', (record) => reading(record, record.percentage)),
  hr: reader('HeartRate', heartRates, DAY),
  steps: reader('Steps', steps),
  bp_sys: reader('BloodPressure', (record) =>
    reading(record, record.systolic.inMillimetersOfMercury),
  ),
  bp_dia: reader('BloodPressure', (record) =>
    reading(record, record.diastolic.inMillimetersOfMercury),
  ),
  glucose: reader('BloodGlucose', (record) =>
    reading(record, record.level.inMilligramsPerDeciliter),
  ),
  cycle,
};
