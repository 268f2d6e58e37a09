import { Calendar, dateOfDay, type Member } from '@recovery/core';
import { useMemo } from 'react';
import { useHealthState } from '@/features/health/session-context';
import { useNow } from '@/platform/clock';

/** What the stored scores were worked out with. */
export function useMember(): Member {
  const { birthYear, maxHeartRate } = useHealthState((state) => state.profile);
  const offsets = useHealthState((state) => state.overview.offsets);
  const corrections = useHealthState((state) => state.overview.corrections);
  return useMemo(
    () => ({ birthYear, maxHeartRate, offsets, corrections }),
    [birthYear, maxHeartRate, offsets, corrections],
  );
}

export function useCalendar(): Calendar {
  const offsets = useHealthState((state) => state.overview.offsets);
  return useMemo(() => new Calendar(offsets), [offsets]);
}

/** Today's date in the member's calendar. */
export function useToday(): string {
  return dateOfDay(useCalendar().dayOf(useNow()));
}

/** For what the member enters: their own calendar, also while the sample member is abroad. */
export function useOwnCalendar(): Calendar {
  const offsets = useHealthState((state) => state.ownOffsets);
  return useMemo(() => new Calendar(offsets), [offsets]);
}

export function useOwnToday(): string {
  return dateOfDay(useOwnCalendar().dayOf(useNow()));
}
