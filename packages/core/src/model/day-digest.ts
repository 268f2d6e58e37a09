import type { Night } from './day-score';

/** Stored digests and scores with another version are rebuilt. */
export const RULES_VERSION = 1;

/** How many days back scoring looks. */
export const HISTORY_DAYS = 90;

export interface NightDigest extends Pick<
  Night,
  'kind' | 'asleep' | 'staged' | 'deep' | 'rem' | 'light' | 'awake'
> {
  /** Null after "I was awake". The clock minutes are local. */
  window: { bedtime: number; wake: number; bedClock: number; wakeClock: number } | null;
}

/** All that later days need of a day, so that scoring resumes without its records. Plain JSON. */
export interface DayDigest {
  day: number;
  date: string;
  /** The day's value in each series, by series key. */
  values: Record<string, number>;
  /** The day's calm hours, by series key. */
  hourly: Record<string, number[]>;
  /** Provisional resting heart rates by source, which the next day uses. */
  provisionalRhr: [source: string, value: number][];
  night: NightDigest | null;
  napMin: number;
  load: number;
  usualLoad: number;
  counts: boolean;
  hasWakingHr: boolean;
  hasHr: boolean;
  /** The latest values up to this day, however old. */
  restingHr: number | null;
  close: number | null;
}
