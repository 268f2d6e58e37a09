import type { Series } from '../model/day-score';

/** The least that each metric's MAD counts as. */
export const MAD_FLOORS = {
  hrv: 1,
  rhr: 1,
  sleep: 10,
  load: 15,
  daytimeHr: 1,
  resp: 0.2,
  spo2: 0.5,
} as const;

export type Metric = keyof typeof MAD_FLOORS;

export interface KnownSeries extends Series {
  metric: Metric;
  /** The lowest rank that has a baseline is preferred. */
  rank: number;
  /** Names the series in a digest. */
  key: string;
}

export interface SeriesValue {
  series: KnownSeries;
  value: number;
}

export function defineSeries(metric: Metric, rank: number, series: Series): KnownSeries {
  const { window, method, source } = series;
  const key = `${metric}|${window}|${method ?? ''}|${source ?? ''}`;
  return { metric, rank, key, window, method, source };
}
