import type { DayPack, SampleRun } from '../records/day-pack';

export type Readings = Pick<SampleRun, 'starts' | 'values'>;

const NONE: Readings = { starts: new Float64Array(0), values: new Float64Array(0) };

/** Adds the run's samples that end by `now`, keeping the order of start. */
function interleave(readings: Readings, run: SampleRun, now: number): Readings {
  const starts = new Float64Array(readings.starts.length + run.starts.length);
  const values = new Float64Array(starts.length);
  let count = 0;
  let taken = 0;
  for (let at = 0; at <= run.starts.length; at++) {
    const start = at < run.starts.length ? run.starts[at]! : Infinity;
    for (; taken < readings.starts.length && readings.starts[taken]! <= start; taken++) {
      starts[count] = readings.starts[taken]!;
      values[count++] = readings.values[taken]!;
    }
    if (start === Infinity || run.ends[at]! > now) continue;
    starts[count] = start;
    values[count++] = run.values[at]!;
  }
  return { starts: starts.subarray(0, count), values };
}

/** A pack's heart rate from all sources up to `now`. Usually that is one run as it stands. */
export function heartRateOf({ runs, reach }: DayPack, now: number): Readings {
  let readings = NONE;
  for (const run of runs) {
    if (run.type !== 'hr') continue;
    readings = readings === NONE && reach <= now ? run : interleave(readings, run, now);
  }
  return readings;
}
