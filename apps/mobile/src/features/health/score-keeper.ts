import type { OffsetChange } from '@recovery/core';
import { replaceEqualDeep } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { Database, Queries } from '@/db/database';
import type { Profile } from '@/db/schema';
import { explainStorageError, StorageError } from '@/db/storage-error';
import { readProfile } from '@/features/profile/profile-store';
import { type Overview, readOverview } from '@/features/scores/overview';
import { refreshOffsets } from '@/features/scores/refresh-offsets';
import { readScoringState } from '@/features/scores/scoring-state';
import { updateScores } from '@/features/scores/update-scores';

export interface HealthState {
  /** Where the health data on show is stored: the account's database or the sample's. */
  db: Database;
  profile: Profile;
  overview: Overview;
  /** The member's own offsets, which differ from the overview's while sample data is on. */
  ownOffsets: OffsetChange[];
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

type Stored = Pick<HealthState, 'profile' | 'overview' | 'ownOffsets'>;

export async function readStored(account: Database, db: Database): Promise<Stored> {
  const overview = await readOverview(db);
  const { offsets } = db === account ? overview : await readScoringState(account);
  // Read last, so that a setting saved meanwhile is not undone on screen.
  return { overview, ownOffsets: offsets, profile: await readProfile(account) };
}

export type ScoreKeeper = ReturnType<typeof createScoreKeeper>;

/** Takes writes and scoring in turn, so that a scoring run never misses or clears a change. */
export function createScoreKeeper(
  opened: Stored & { db: Database },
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

  /** Gives the time that the scores are for. */
  async function score(db: Database, onProgress?: (share: number) => void): Promise<number> {
    const time = now();
    if (db !== account) await account.transaction((tx) => refreshOffsets(tx, time, zone()));
    await updateScores(db, {
      settings: await readProfile(account),
      now: time,
      zone: db === account ? zone() : undefined,
      onProgress(share) {
        if (share < 1) state.setState({ progress: share });
        onProgress?.(share);
      },
    });
    return time;
  }

  async function scoreAndShow(db: Database, onProgress?: (share: number) => void) {
    const outcome = await score(db, onProgress).then(
      (scoredAt) => ({ scoredAt, scoringProblem: null }),
      (error: unknown) => ({ scoringProblem: scoringFailure(error) }),
    );
    const stored = await readStored(account, db);
    const { profile, overview, ownOffsets } = state.getState();
    // What is unchanged keeps its identity, so that screens do not redraw.
    const shown = replaceEqualDeep({ profile, overview, ownOffsets }, stored);
    state.setState({ ...outcome, ...shown, db, progress: null });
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
