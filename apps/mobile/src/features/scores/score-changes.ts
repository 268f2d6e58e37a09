import { dayOfDate, type DayScore, type RescoredChunk } from '@recovery/core';
import { and, between, eq, or, sql } from 'drizzle-orm';
import type { Queries } from '@/db/database';
import { finite } from '@/db/finite';
import { type ScoreChange, scoreChanges, scores, seenScores } from '@/db/schema';
import { changeReason, type Figure } from './change-reason';

const figures = ['recovery', 'sleep'] as const;

const valueOf = (figure: Figure, score?: DayScore) =>
  (figure === 'recovery' ? score?.recovery : score?.sleep?.asleep) ?? null;

/** Notes which of a day's figures have been on screen. It writes only the first time. */
export async function markSeen(db: Queries, score: DayScore): Promise<void> {
  const [recovery, sleep] = figures.map((figure) => valueOf(figure, score) !== null);
  if (!recovery && !sleep) return;
  await db
    .insert(seenScores)
    .values({ day: dayOfDate(score.date), recovery, sleep })
    .onConflictDoUpdate({
      target: seenScores.day,
      set: {
        recovery: sql`max(recovery, excluded.recovery)`,
        sleep: sql`max(sleep, excluded.sleep)`,
      },
      setWhere: or(sql`excluded.recovery > recovery`, sql`excluded.sleep > sleep`),
    });
}

/**
 * Logs how seen figures differ in `days`, before those replace the stored ones. `cause` is the
 * reason for all of them when the records are not.
 */
export async function logScoreChanges(
  tx: Queries,
  days: RescoredChunk,
  now: number,
  cause: string | null,
): Promise<void> {
  const seen = await tx
    .select({ recovery: seenScores.recovery, sleep: seenScores.sleep, before: scores.score })
    .from(seenScores)
    .innerJoin(scores, eq(scores.day, seenScores.day))
    .where(between(seenScores.day, finite(days.from), finite(days.to)));

  const changes = seen
    // A clock that is set back hides later days without changing them.
    .filter(({ before }) => before.start <= now)
    .flatMap(({ before, ...wasSeen }) => {
      const { date } = before;
      const after = days.scores.find((score) => score.date === date);
      return figures.flatMap((figure) => {
        const [from, to] = [valueOf(figure, before), valueOf(figure, after)];
        if (!wasSeen[figure] || from === to) return [];
        const reason = cause ?? changeReason(figure, before, after);
        return [{ date, figure, from, to, time: now, reason }];
      });
    });
  if (changes.length > 0) await tx.insert(scoreChanges).values(changes);
}

/** Oldest first. */
export function readScoreChanges(
  db: Queries,
  date: string,
  figure: Figure,
): Promise<ScoreChange[]> {
  return db
    .select()
    .from(scoreChanges)
    .where(and(eq(scoreChanges.date, date), eq(scoreChanges.figure, figure)))
    .orderBy(scoreChanges.id);
}
