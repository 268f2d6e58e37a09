import { type DayScore, HOUR, isStressful, shiftDate, type Span } from '@recovery/core';
import { capitalise } from '@recovery/core/format';
import type { ReserveView } from '../use-reserve-view';

/** A stretch of the day that is shaded on the curve. */
export interface Period extends Span {
  kind: 'sleep' | 'strain' | 'stress';
  label: string;
}

/** An hour drains only once the night, nap or workout that runs into it has ended. */
export function firstFreeInstant({ sleep, naps, workouts }: DayScore, from: number): number {
  const sleeps = [...(sleep ? [sleep] : []), ...naps];
  const busy = [...sleeps.map(({ bedtime, wake }) => ({ start: bedtime, end: wake })), ...workouts];
  return busy.find(({ start, end }) => start <= from && from < end)?.end ?? from;
}

/** Sleep, then workouts, then stressful hours, each cut to the day so far. */
export function periodsOf({ score, days, until }: ReserveView): Period[] {
  const next = days.find(({ date }) => date === shiftDate(score.date, 1));
  const sleeps = [score, ...(next ? [next] : [])].flatMap(({ sleep, naps }) => [
    ...(sleep ? [{ label: 'Asleep', ...sleep }] : []),
    ...naps.map((nap) => ({ label: 'Nap', ...nap })),
  ]);
  const periods: Period[] = [
    ...sleeps.map(({ label, bedtime, wake }): Period => {
      return { kind: 'sleep', label, start: bedtime, end: wake };
    }),
    ...score.workouts.map(({ activity, start, end }): Period => {
      return { kind: 'strain', label: capitalise(activity), start, end };
    }),
    ...score.hours.filter(isStressful).map(({ start, stress }): Period => {
      return {
        kind: 'stress',
        label: `Stress ${stress}`,
        start: firstFreeInstant(score, start),
        end: start + HOUR,
      };
    }),
  ];
  return periods
    .map((one) => ({
      ...one,
      start: Math.max(one.start, score.start),
      end: Math.min(one.end, until),
    }))
    .filter(({ start, end }) => end > start);
}
