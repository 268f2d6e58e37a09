import {
  type Calendar,
  packsForDays,
  dayOfDate,
  type DayScore,
  mergePacks,
  type Span,
} from '@recovery/core';
import { type QueryClient, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Database } from '@/db/database';
import { useHealthState } from '@/features/health/session-context';
import type { Figure } from './change-reason';
import { readPacks } from './pack-store';
import { markSeen, readScoreChanges } from './score-changes';
import { readDigestsBefore, readRecoveries, readScores } from './score-store';

const subject = 'scores';

/** Reads again what is on screen and forgets the rest, so that no old score shows later. */
export function reloadScores(queries: QueryClient): Promise<void> {
  queries.removeQueries({ queryKey: [subject], type: 'inactive' });
  return queries.invalidateQueries({ queryKey: [subject] });
}

/** Options for a read of the health data on show, which is the sample's while that is on. */
function useScoreRead<T>(key: unknown[], read: (db: Database) => Promise<T>) {
  const db = useHealthState((state) => state.db);
  return { queryKey: [subject, db.name, ...key], queryFn: () => read(db), staleTime: Infinity };
}

/** A day's score for showing, or null. From then on, changes to its figures are logged. */
export function useDayScore(date: string) {
  const db = useHealthState((state) => state.db);
  const { latest, last } = useHealthState((state) => state.overview);
  const query = useQuery<DayScore | null>({
    ...useScoreRead(['day', date], async () => (await readScores(db, date, date))[0] ?? null),
    placeholderData: [...latest, last].find((score) => score?.date === date) ?? undefined,
  });
  const score = query.isPlaceholderData ? null : query.data;
  useEffect(() => {
    // Failing to note this only costs a line in the log of changes.
    if (score) markSeen(db, score).catch(() => undefined);
  }, [db, score]);
  return query;
}

/** Both dates included, oldest first. Days far from any record are left out. */
export const useScores = (from: string, to: string) =>
  useQuery(useScoreRead(['range', from, to], (db) => readScores(db, from, to)));

/** Far lighter than `useScores` over a long range. */
export const useRecoveries = (from: string, to: string) =>
  useQuery(useScoreRead(['recoveries', from, to], (db) => readRecoveries(db, from, to)));

export const useDigestsBefore = (date: string, enabled = true) =>
  useQuery({
    ...useScoreRead(['digests', date], (db) => readDigestsBefore(db, dayOfDate(date))),
    enabled,
  });

/** The packs with records in the span, one a day. */
export const usePacks = ({ start, end }: Span) =>
  useQuery(
    useScoreRead(['packs', start, end], async (db) =>
      mergePacks(await readPacks(db, { start, end })),
    ),
  );

/** The packs that decide a day's scores, for scoring it again with something added. */
export const usePacksForDay = (date: string, calendar: Calendar, enabled: boolean) =>
  useQuery({
    ...useScoreRead(['packsForDay', date], (db) => {
      const day = dayOfDate(date);
      return packsForDays({ packs: (span) => readPacks(db, span) }, calendar, day, day);
    }),
    enabled,
  });

export const useScoreChanges = (date: string, figure: Figure) =>
  useQuery(useScoreRead(['changes', date, figure], (db) => readScoreChanges(db, date, figure)));
