import type { ReserveEvent } from '@recovery/core';
import { formatClockMinute } from '@/components/format';

import type { ColorRole } from '@/theme';
import type { ReserveView } from './use-reserve-view';

/** The day's last instant reads "24:00", so that it is not taken for its first. */
export const dayClock = ({ calendar, score }: ReserveView, instant: number): string => {
  const clock = formatClockMinute(calendar.clockMinute(instant));
  return instant === score.end && clock === '00:00' ? '24:00' : clock;
};

export const kinds: Record<ReserveEvent['kind'], { label: string; color: ColorRole }> = {
  sleep: { label: 'Sleep', color: 'sleep' },
  recovery: { label: 'Recovery', color: 'reserve' },
  strain: { label: 'Strain', color: 'strain' },
  stress: { label: 'Stress', color: 'stress' },
};
