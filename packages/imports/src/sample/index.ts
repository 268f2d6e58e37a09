import { Calendar, DAY, type HealthRecords, type Span, utcDayOf } from '@recovery/core';
import { type HealthData, type HealthFile, toHealthFile } from '../health-file/health-file';
import { offsetTable, type ZoneChange } from '../zones';
import { Life } from './life';
import { sampleDay } from './sample-day';

export interface SampleOptions {
  /** No record ends after this instant. */
  now: number;
  /** How many days have records, ending with the day of `now`. */
  days?: number;
  /** The home zone. */
  zone?: string;
  seed?: number;
  heartRateEveryMinute?: boolean;
}

export interface SampleMember {
  birthYear: number;
  zones: ZoneChange[];
  /** A day's records at a time, oldest first, so that years need not be held as objects. */
  days: Iterable<HealthRecords>;
}

const BIRTH_YEAR = 1992;

/** A made-up member. With one seed and home zone, a date always has the same records. */
export function sampleMember(options: SampleOptions): SampleMember {
  const { now, days = 120, zone = 'Europe/London', seed = 1 } = options;
  const life = new Life(seed, zone);
  const earliest = utcDayOf(now) - days - 1;
  const zones = [{ from: earliest * DAY, zone: life.zoneOn(earliest) }];
  for (let day = earliest; day <= utcDayOf(now) + 1; day++) {
    zones.push(...life.flightOn(day).filter((flight) => flight.from <= now));
  }
  const calendar = new Calendar(offsetTable(zones, earliest * DAY, now));
  const today = calendar.dayOf(now);
  const first = today - days + 1;
  const opening = calendar.dayStart(first);
  const ended = (record: Span) => record.end <= now;

  function* eachDay(): Generator<HealthRecords> {
    // Tomorrow's night starts this evening.
    for (let day = first; day <= today + 1; day++) {
      const { samples, sleep, workouts } = sampleDay(life, day, !!options.heartRateEveryMinute);
      yield {
        samples: samples.filter((sample) => sample.start >= opening && ended(sample)),
        // A watch hands over a night only once it is over.
        sleep: ended(life.plan(day).night) ? sleep.filter(ended) : [],
        workouts: workouts.filter(ended),
      };
    }
  }
  return { birthYear: BIRTH_YEAR, zones, days: { [Symbol.iterator]: eachDay } };
}

export function sampleRecords(options: SampleOptions): HealthData & { birthYear: number } {
  const { days, ...member } = sampleMember(options);
  const all = [...days];
  return {
    ...member,
    samples: all.flatMap((day) => day.samples),
    sleep: all.flatMap((day) => day.sleep),
    workouts: all.flatMap((day) => day.workouts),
  };
}

export const sampleHealthFile = (options: SampleOptions): HealthFile =>
  toHealthFile(sampleRecords(options));
