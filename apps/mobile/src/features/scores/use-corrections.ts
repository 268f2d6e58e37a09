import type { NightCorrection } from '@recovery/core';
import { useMutation } from '@tanstack/react-query';
import { useHealthSession } from '@/features/health/session-context';

/** Sets a day's correction, or undoes it with null. It settles once the new scores show. */
export function useCorrectNight() {
  const { correctNight } = useHealthSession();
  return useMutation({
    mutationFn: (change: { date: string; correction: NightCorrection | null }) =>
      correctNight(change.date, change.correction),
  });
}
