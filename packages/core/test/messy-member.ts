import fc from 'fast-check';
import { Dice } from '../../imports/src/sample/dice';
import { DAY, dateOfDay, HOUR, MINUTE, SLEEP_STAGES, utcDayOf, WORKOUT_CATEGORIES } from '../src';
import { at, days, sample, slept, workout } from './builders';

const SOURCES = ['Watch', 'Ring', 'Phone'];
const OFFSETS = [-660, -480, -210, 0, 60, 120, 345, 600, 840];

const pick = (dice, items) => items[dice.whole(0, items.length - 1)];
const within = (dice, start, length) => start + dice.whole(0, length / 1000) * 1000;

function sleepOn(dice, start) {
  return days(dice.whole(0, 3), () => {
    const source = pick(dice, SOURCES);
    let cursor = within(dice, start - 3 * HOUR, dice.chance(0.7) ? 3 * HOUR : DAY);
    return days(dice.whole(1, 7), () => {
      const end = within(dice, cursor, dice.chance(0.01) ? 4 * DAY : 2 * HOUR);
      const record = slept(
        cursor,
        end,
        source === 'Phone' ? 'inBed' : pick(dice, SLEEP_STAGES),
        source,
      );
      cursor = within(dice, end - 10 * MINUTE, dice.chance(0.8) ? 20 * MINUTE : 4 * HOUR);
      return record;
    });
  });
}

function workoutsOn(dice, start) {
  const around = within(dice, start, DAY);
  return days(dice.whole(0, 3), () =>
    workout(within(dice, around, HOUR), dice.whole(0, dice.chance(0.02) ? 3000 : 90), {
      source: pick(dice, SOURCES),
      category: pick(dice, WORKOUT_CATEGORIES),
      activeMinutes: dice.chance(0.3) ? dice.between(0, 60) : undefined,
      zoneMinutes: dice.chance(0.2) ? days(5, () => dice.whole(0, 12)) : undefined,
    }),
  );
}

function samplesOn(dice, start) {
  const some = (count, type, low, high, more = () => ({})) =>
    days(dice.whole(0, count), () => {
      const instant = within(dice, start, DAY);
      const source = dice.chance(0.8) ? 'Watch' : 'Ring';
      return sample(type, dice.between(low, high), instant, { source, ...more(instant) });
    });
  return [
    ...some(150, 'hr', 45, 110),
    ...some(15, 'hr', 20, 240),
    ...some(12, 'hrv', 1, 120, () => ({ method: dice.chance(0.8) ? 'sdnn' : 'rmssd' })),
    ...some(2, 'rhr', 45, 70, (instant) => ({
      end: within(dice, instant, dice.chance(0.05) ? 5 * DAY : 10 * HOUR),
      provisional: dice.chance(0.5),
    })),
    ...some(3, 'resp', 12, 18),
    ...some(4, 'steps', 0, 4000),
  ];
}

function correctionOn(dice, start) {
  return pick(dice, [
    { kind: 'ignore' },
    { kind: 'awake' },
    { kind: 'adjust', source: pick(dice, SOURCES) },
    { kind: 'adjust', bedtime: within(dice, start - DAY, DAY), wake: within(dice, start, DAY) },
  ]);
}

/** Far worse than any real member: overlapping devices, gaps, stuck records and long flights. */
function messyMember(seed) {
  const dice = new Dice(seed);
  const records = { samples: [], sleep: [], workouts: [] };
  const offsets = [{ from: 0, offset: pick(dice, OFFSETS) }];
  const corrections = {};
  let start = at(0);
  for (let left = dice.whole(3, 40); left > 0; left--) {
    start += DAY * (dice.chance(0.92) ? 1 : pick(dice, [2, 5, 35, 120]));
    records.samples.push(...samplesOn(dice, start));
    records.sleep.push(...sleepOn(dice, start));
    records.workouts.push(...workoutsOn(dice, start));
    if (dice.chance(0.1)) {
      offsets.push({ from: start + dice.whole(0, 95) * 15 * MINUTE, offset: pick(dice, OFFSETS) });
    }
    if (dice.chance(0.1)) corrections[dateOfDay(utcDayOf(start))] = correctionOn(dice, start);
  }
  const member = { birthYear: 1990, offsets, corrections };
  return { records, member, now: within(dice, start, DAY), dice };
}

/** Checks a property on a fixed run of messy members. */
export const forMessyMembers = (check, numRuns = Number(process.env.PROPERTY_RUNS ?? 25)) =>
  fc.assert(
    fc.asyncProperty(fc.noShrink(fc.nat()), async (seed) => void (await check(messyMember(seed)))),
    { seed: 20260301, numRuns },
  );

export const mapRecords = ({ samples, sleep, workouts }, change) => ({
  samples: change(samples),
  sleep: change(sleep),
  workouts: change(workouts),
});
