import { type Member, rescore, RULES_VERSION, type ScoreReader } from '@recovery/core';
import type { Database } from '@/db/database';
import { finite } from '@/db/finite';
import { readCorrections } from './corrections';
import { firstPackFrom, readPacks } from './pack-store';
import { refreshOffsets } from './refresh-offsets';
import { logScoreChanges } from './score-changes';
import { readDigestsBefore, replaceScores } from './score-store';
import { readScoringState, saveScoringState } from './scoring-state';

export interface ScoringRun {
  settings: Pick<Member, 'birthYear' | 'maxHeartRate'>;
  now: number;
  /** The device's zone, when the records are those of the person who carries it. */
  zone?: string;
  onProgress?: (share: number) => void;
}

const readerOver = (db: Database): ScoreReader => ({
  packs: (span) => readPacks(db, span),
  digestsBefore: (day) => readDigestsBefore(db, day),
  firstPackFrom: (instant) => firstPackFrom(db, instant),
});

const rules = `rules ${RULES_VERSION},`;

/** Stands for the start of time in the stored mark. */
const everything = finite(-Infinity);

/** Scores from other rules may not even have the fields that screens read. */
export async function needsRebuild(db: Database): Promise<boolean> {
  const { builtWith, changedFrom } = await readScoringState(db);
  return builtWith !== null && (!builtWith.startsWith(rules) || changedFrom === everything);
}

const rebuildCause = (builtWith: string | null) =>
  builtWith?.startsWith(rules) ? 'Your max heart rate changed' : 'The scoring rules were updated';

/**
 * Brings stored scores up to date with the records, the settings and the time. What is out of
 * date is only cleared at the end, so a run that is cut short is simply done again.
 */
export async function updateScores(db: Database, run: ScoringRun): Promise<void> {
  const { now, zone, onProgress } = run;
  const { birthYear, maxHeartRate } = run.settings;
  const builtWith = `${rules} born ${birthYear}, max ${maxHeartRate ?? 'by age'}`;

  const { state, cause } = await db.transaction(async (tx) => {
    await refreshOffsets(tx, now, zone);
    const stored = await readScoringState(tx);
    if (stored.builtWith === builtWith) return { state: stored, cause: null };
    // Settings that are changed back in mid-rebuild must not pass for a finished cache.
    await saveScoringState(tx, { builtWith, changedFrom: everything });
    return { state: await readScoringState(tx), cause: rebuildCause(stored.builtWith) };
  });

  const changedFrom = Math.min(state.changedFrom ?? now, now);
  const { revisitFrom } = await rescore({
    reader: readerOver(db),
    member: {
      birthYear,
      maxHeartRate,
      offsets: state.offsets,
      corrections: await readCorrections(db),
    },
    now,
    changedFrom: changedFrom === everything ? -Infinity : changedFrom,
    async save(days) {
      await db.transaction(async (tx) => {
        await logScoreChanges(tx, days, now, cause);
        await replaceScores(tx, days);
      });
      onProgress?.(days.progress);
    },
  });
  await saveScoringState(db, { changedFrom: finite(revisitFrom) });
}
