import { type DayPack, heartRateByMinute, mean, MINUTE, type Night } from '@recovery/core';

export interface NightPulse {
  /** From bedtime. */
  byMinute: (number | null)[];
  average: number;
  lowest: number;
  lowestAt: number;
  highest: number;
}

/** The night's heart rate, or null without any. */
export function nightPulse(packs: DayPack[], { bedtime, wake }: Night): NightPulse | null {
  const byMinute = heartRateByMinute(packs, { start: bedtime, end: wake }, Infinity);
  const beats = byMinute.filter((bpm) => bpm !== null);
  if (beats.length === 0) return null;
  const lowest = Math.min(...beats);
  return {
    byMinute,
    average: Math.round(mean(beats)),
    lowest,
    lowestAt: bedtime + byMinute.indexOf(lowest) * MINUTE,
    highest: Math.max(...beats),
  };
}
