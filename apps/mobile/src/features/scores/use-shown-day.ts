import { useHealthState } from '@/features/health/session-context';
import { useNow } from '@/platform/clock';
import { dayToShow } from './overview';
import { useCalendar, useToday } from './use-member';

/** The day to open on, with the first and last dates that have records. */
export function useShownDay() {
  const overview = useHealthState((state) => state.overview);
  return {
    ...dayToShow(overview, useCalendar(), useNow()),
    today: useToday(),
    first: overview.first,
    last: overview.last?.date ?? null,
    /** When scores were last brought up to date, or null before that has happened at launch. */
    scoredAt: useHealthState((state) => state.scoredAt),
  };
}
