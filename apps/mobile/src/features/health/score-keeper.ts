import { replaceEqualDeep } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Database, Queries } from '@/db/database';
import type { Profile } from '@/db/schema';
import { explainStorageError, StorageError } from '@/db/storage-error';
import { readProfile } from '@/features/profile/profile-store';
import { type Overview, readOverview } from '@/features/scores/overview';
import { updateScores } from '@/features/scores/update-scores';

export interface HealthState {
  /** Where the health data on show is stored: the account's database or the sample's. */
  db: Database;
  profile: Profile;
  overview: Overview;
  scoredAt: number | null;
  /** The health store has said that nothing may be read. */
  denied: boolean;
  syncing: boolean;
  /** From 0 to 1 while history is read or scored. */
  progress: number | null;
  syncProblem: string | null;
  scoringProblem: string | null;
}

export interface Surroundings {
  account: Database;
  now(): number;
  zone(): string;
  /** Called after each scoring, which settles when this has. */
  onScored(): Promise<void>;
}

const scoringFailure = (error: unknown) =>
  explainStorageError(error) instanceof StorageError
    ? 'Storage on this device is full or unavailable, so scores are not up to date.'
    : 'Scores could not be brought up to date. Your data is unchanged.';

export type ScoreKeeper = ReturnType<typeof createScoreKeeper>;

/** Takes writes and scoring in turn, so that a scoring run never misses or clears a change. */
export function createScoreKeeper(
  opened: Pick<HealthState, 'db' | 'profile' | 'overview'>,
  { account, now, zone, onScored }: Surroundings,
) {
  const state = createStore<HealthState>(() => ({
    ...opened,
    scoredAt: null,
    denied: false,
    syncing: false,
    progress: null,
    syncProblem: null,
    scoringProblem: null,
  }));
  const inTurn = pLimit(1);

  async function scoreAndShow(db: Database, onProgress?: (share: number) => void) {
    const scoredAt = now();
    const outcome = await updateScores(db, {
      settings: await readProfile(account),
      now: scoredAt,
      zone: db === account ? zone() : undefined,
      onProgress(share) {
        if (share < 1) state.setState({ progress: share });
        onProgress?.(share);
      },
    }).then(
      () => ({ scoredAt, scoringProblem: null }),
      (error: unknown) => ({ scoringProblem: scoringFailure(error) }),
    );
    const read = { overview: await readOverview(db), profile: await readProfile(account) };
    const { overview, profile } = state.getState();
    const unchangedKept = replaceEqualDeep({ overview, profile }, read);
    state.setState({ ...outcome, ...unchangedKept, db, progress: null });
    await onScored();
  }

  return {
    state,
    write: (db: Database, work: (tx: Queries) => Promise<void>) =>
      inTurn(() => db.transaction(work)),
    /**
     * Runs `change`, which may give another database to show, and then scores. A change
     * that is stored counts as done even if scoring fails: that shows as `scoringProblem`.
     */
    rescoreAfter: (
      change: (shown: Database) => Promise<Database | void>,
      onProgress?: (share: number) => void,
    ) =>
      inTurn(async () => {
        const shown = state.getState().db;
        await scoreAndShow((await change(shown)) ?? shown, onProgress);
      }),
  };
}
