import { type DayScore, mean, shiftDate } from '@recovery/core';
import { measures } from '@recovery/core/format';
import type { ColorRole } from '@/theme';

export interface Metric {
  color: ColorRole;
  /** Whether the value builds up through the day. */
  grows?: boolean;
  /** Null where the day has no value, which is a gap and never a zero. */
  valueOf: (day: DayScore) => number | null | undefined;
  /** How the value was measured, where a day's way can differ from another's. */
  wayOf?: (day: DayScore) => string | undefined;
}

const seriesOf = (input: 'hrv' | 'rhr') => (day: DayScore) => {
  const { window, method, source } = day.inputs[input] ?? {};
  return [window, method, source].join();
};

export const metrics = {
  recovery: { color: 'text', valueOf: (day) => day.recovery },
  strain: { color: 'strain', grows: true, valueOf: (day) => (day.counts ? day.strain : null) },
  hrv: { color: 'accent', valueOf: (day) => day.inputs.hrv?.today, wayOf: seriesOf('hrv') },
  rhr: { color: 'accent', valueOf: (day) => day.inputs.rhr?.today, wayOf: seriesOf('rhr') },
  sleep: { color: 'sleep', valueOf: (day) => day.sleep?.asleep, wayOf: (day) => day.sleep?.kind },
  steps: { color: 'accent', grows: true, valueOf: (day) => day.steps },
} satisfies Record<string, Metric>;

export type MetricName = keyof typeof metrics;

export const RANGES = [14, 30, 60] as const;

export interface Trend {
  metric: MetricName;
  /** One for each day of the range, oldest first. */
  days: { date: string; value: number | null }[];
  values: number[];
  /** The mean of the values as they are shown. */
  average: number;
  /** Whether the values come from more than one device or method. */
  mixed: boolean;
}

/** The `length` days ending with `last`, or null if none has a value. */
export function trendOf(
  metric: MetricName,
  scores: readonly DayScore[],
  last: string,
  length: number,
): Trend | null {
  const { valueOf, wayOf }: Metric = metrics[metric];
  const byDate = new Map(scores.map((score) => [score.date, score]));
  const ways = new Set<string | undefined>();
  const days = Array.from({ length }, (_, index) => {
    const date = shiftDate(last, index + 1 - length);
    const score = byDate.get(date);
    const value = (score && valueOf(score)) ?? null;
    if (score && value !== null) ways.add(wayOf?.(score));
    return { date, value: value === null ? null : measures[metric].shown(value) };
  });
  const values = days.flatMap(({ value }) => value ?? []);
  return values.length > 0
    ? { metric, days, values, average: mean(values), mixed: ways.size > 1 }
    : null;
}
