import { dayOfDate, HOUR, MINUTE, packRecords, scoreDays, DAY } from '../src';

const DAY_ZERO = dayOfDate('2026-03-01');

/** An instant on a test day, by the UTC clock: `at(1, '07:30')`. */
export function at(day, clock = '00:00') {
  const [hours, minutes, seconds = 0] = clock.split(':').map(Number);
  return (DAY_ZERO + day) * DAY + hours * HOUR + minutes * MINUTE + seconds * 1000;
}

export const days = (count, make) => Array.from({ length: count }, (_, day) => make(day)).flat();

export const sample = (type, value, start, more = {}) => ({
  ...{ type, value, start, end: start, source: 'Watch' },
  ...more,
});

export const heartRate = (bpm, start, minutes) =>
  days(minutes, (minute) => sample('hr', bpm, start + minute * MINUTE));

export const slept = (start, end, stage = 'asleep', source = 'Watch') => ({
  ...{ stage, start, end, source },
});

/** A night that ends at 07:00 on this day. */
export const night = (day, minutes = 480, ...rest) =>
  slept(at(day, '07:00') - minutes * MINUTE, at(day, '07:00'), ...rest);

export const workout = (start, minutes, more = {}) => ({
  ...{ activity: 'running', category: 'endurance', source: 'Watch' },
  ...{ start, end: start + minutes * MINUTE },
  ...more,
});

/** Zones start at 100, 120, 140, 160 and 180. */
export const MEMBER = { birthYear: 1990, maxHeartRate: 200, offsets: [{ from: 0, offset: 0 }] };

export const scoreAll = (records, now, member = {}) =>
  scoreDays({ packs: packRecords(records), member: { ...MEMBER, ...member }, now });

/** The score of the day of `now`. */
export const scoreAt = (...given) => scoreAll(...given).scores.at(-1);
