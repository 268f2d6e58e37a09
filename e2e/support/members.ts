import { HOUR, MINUTE, type SleepRecord, type Span } from '@recovery/core';
import { type HealthData, toHealthFile } from '@recovery/imports/health-file';
import { sampleRecords } from '@recovery/imports/sample';

const HOME = 'Europe/London';
/** A Wednesday evening, weeks from the sample member's trips. London is on UTC. */
const EVENING = '2026-12-16T19:30:00Z';

function sample(days: number, now = EVENING): HealthData {
  return sampleRecords({ now: Date.parse(now), days, zone: HOME });
}

const member = (records: HealthData, now = EVENING) => ({
  health: toHealthFile(records),
  now,
  zone: HOME,
});

const moved = <T extends Span>(record: T, by: number): T => ({
  ...record,
  start: record.start + by,
  end: record.end + by,
});

/** Cuts a stretch out of the sleep records, as if the member had been up. */
function stayUp(sleep: SleepRecord[], from: string, until: string): SleepRecord[] {
  const [start, end] = [Date.parse(from), Date.parse(until)];
  return sleep
    .filter((record) => record.start < start || record.end > end)
    .map((record) =>
      record.start >= start && record.start < end ? { ...record, start: end } : record,
    );
}

/** A watch worn day and night, with a short night on Monday and a nap after it. */
function ordinary() {
  const records = sample(45);
  const nap = { start: Date.parse('2026-12-14T14:00Z'), end: Date.parse('2026-12-14T14:25Z') };
  const sleep = stayUp(records.sleep, '2026-12-13T20:00Z', '2026-12-14T00:20Z');
  const source = records.workouts[0]!.source;
  return member({ ...records, sleep: [...sleep, { ...nap, stage: 'asleep', source }] });
}

/** Steps and time in bed, and nothing else. */
function phoneOnly() {
  const { samples, sleep, ...records } = sample(35);
  const fromPhone = ({ source }: { source: string }) => source === 'iPhone';
  return member({
    ...records,
    samples: samples.filter(fromPhone),
    sleep: sleep.filter(fromPhone),
    workouts: [],
  });
}

/** A ring records each night too, without stages, from 20 minutes after the phone. */
function twoDevices() {
  const records = sample(35);
  const ring = records.sleep
    .filter(({ stage }) => stage === 'inBed')
    .map(({ start, end }): SleepRecord => {
      return { stage: 'asleep', start: start + 20 * MINUTE, end, source: 'Ring' };
    });
  return member({ ...records, sleep: [...records.sleep, ...ring] });
}

/** Sleeps from about 08:00 to 16:00. */
function nightShift() {
  const { samples, sleep, workouts, ...records } = sample(35, '2026-12-16T10:30:00Z');
  const later = <T extends Span>(list: T[]) => list.map((record) => moved(record, 9 * HOUR));
  return member({
    ...records,
    samples: later(samples),
    sleep: later(sleep),
    workouts: later(workouts),
  });
}

/** Flew home from New York on 30 December, a day of 19 hours, and was up until 03:30. */
function travel() {
  const now = '2027-01-02T19:30:00Z';
  const records = sample(35, now);
  const sleep = stayUp(records.sleep, '2026-12-30T20:00Z', '2026-12-31T03:30Z');
  return member({ ...records, sleep }, now);
}

/** No records at all for the nights and days of 12 and 13 December, and no sleep last night. */
function missingNights() {
  const { samples, sleep, workouts, ...records } = sample(35);
  const outside = (from: string, until: string) => (record: Span) =>
    record.end < Date.parse(from) || record.start > Date.parse(until);
  const worn = outside('2026-12-11T21:00Z', '2026-12-13T21:00Z');
  return member({
    ...records,
    samples: samples.filter(worn),
    sleep: sleep.filter(worn).filter(outside('2026-12-15T21:00Z', EVENING)),
    workouts: workouts.filter(worn),
  });
}

/** For the last 25 nights, never in bed before 00:15. */
function slipping() {
  const records = sample(65);
  let { sleep } = records;
  for (let back = 0; back < 25; back++) {
    const midnight = Date.parse(EVENING.slice(0, 10)) - back * 24 * HOUR;
    const at = (offset: number) => new Date(midnight + offset).toISOString();
    sleep = stayUp(sleep, at(-4 * HOUR), at(15 * MINUTE));
  }
  return member({ ...records, sleep });
}

const until = (now: string, days: number) => () => member(sample(days, now), now);

/** Generated members, each as the `{ health, now, zone }` that `app.start` takes. */
export const members = {
  ordinary,
  phoneOnly,
  twoDevices,
  nightShift,
  travel,
  missingNights,
  slipping,
  firstDay: until(EVENING, 1),
  /** The evening of a day of 23 hours, and of one of 25. */
  clocksForward: until('2026-03-29T19:30:00Z', 20),
  clocksBack: until('2026-10-25T19:30:00Z', 20),
};
