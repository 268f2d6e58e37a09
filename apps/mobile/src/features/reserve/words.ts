import { type DayScore, LEAST_USUAL_LOAD, type ReserveEvent } from '@recovery/core';
import { clockAt, formatNumber } from '@recovery/core/format';
import type { ColorRole } from '@/theme';
import type { ReserveView } from './use-reserve-view';

/** The day's last instant reads "24:00", so that it is not taken for its first. */
export const dayClock = ({ calendar, score }: ReserveView, instant: number): string => {
  const clock = clockAt(calendar, instant);
  return instant === score.end && clock === '00:00' ? '24:00' : clock;
};

/** The load that drains are measured by. It is a mean, so not the "usual" that Strain shows. */
export function yardstick({ usualLoad, strainCalibrating }: DayScore): string {
  const isOwn = !strainCalibrating && usualLoad > LEAST_USUAL_LOAD;
  return `${formatNumber(usualLoad)} on ${isOwn ? 'your average' : 'a standard'} day`;
}

export const kinds: Record<ReserveEvent['kind'], { label: string; color: ColorRole }> = {
  sleep: { label: 'Sleep', color: 'sleep' },
  recovery: { label: 'Recovery', color: 'reserve' },
  strain: { label: 'Strain', color: 'strain' },
  stress: { label: 'Stress', color: 'stress' },
};
