import { MINUTE } from '@recovery/core';
import pLimit from 'p-limit';
import type { Database } from '@/db/database';
import { backoffMs } from '@/platform/backoff';
import type { HealthSource } from '@/platform/health/health-source';
import type { ScoreKeeper } from './score-keeper';
import { describeSyncFailure, syncHealth, type SyncSteps } from './sync';

const firstRetryMs = MINUTE / 2;
const longestRetryMs = 30 * MINUTE;

/** Copies what is new in a source to a database, and says whether anything may be read. */
export async function pull(
  keeper: ScoreKeeper,
  source: HealthSource,
  { db, now, ...steps }: SyncSteps & { db: Database; now: number },
): Promise<boolean> {
  const { readable, hidesDenial } = await source.currentAccess();
  const write = (work: Parameters<ScoreKeeper['write']>[1]) => keeper.write(db, work);
  await syncHealth(readable, { source, db, write, now, hidesDenial }, steps);
  return readable.length > 0;
}

/** Loaded on demand, since most members never run the generator. */
export async function loadSampleSource(zone: string, now: number): Promise<HealthSource> {
  const { sampleSource } = await import('@/platform/health/sample-source');
  return sampleSource(zone, now);
}

/** Scores up to the present, syncs, and scores again. A failed sync is retried ever more slowly. */
export function createRefresher(
  keeper: ScoreKeeper,
  device: HealthSource | null,
  now: () => number,
) {
  const { getState, setState } = keeper.state;
  const score = () => keeper.rescoreAfter(async () => {});
  const inTurn = pLimit(1);
  let waiting: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;
  let stopped = false;

  async function sync(): Promise<void> {
    const { db, profile } = getState();
    const time = now();
    const source =
      profile.sampleZone === null ? device! : await loadSampleSource(profile.sampleZone, time);
    const onProgress = (progress: number) => setState({ progress });
    const allowed = await pull(keeper, source, { db, now: time, onRecent: score, onProgress });
    setState({ denied: !allowed });
  }

  async function run(): Promise<void> {
    waiting = undefined;
    clearTimeout(retry);
    if (stopped) return;
    await score();
    const { sampleZone, healthConnected } = getState().profile;
    if (sampleZone === null && !(device && healthConnected)) return setState({ syncProblem: null });

    setState({ syncing: true });
    const syncProblem = await sync().then(() => null, describeSyncFailure);
    failures = syncProblem ? failures + 1 : 0;
    if (syncProblem && !stopped) {
      retry = setTimeout(refresh, backoffMs(failures, firstRetryMs, longestRetryMs));
    }
    await score().finally(() => setState({ syncing: false, syncProblem }));
  }

  /** Never rejects: problems show in the state. Calls made during a run share the next one. */
  const refresh = (): Promise<void> =>
    (waiting ??= inTurn(run).catch(() =>
      setState({ scoringProblem: 'Your stored data could not be read. Try again.' }),
    ));

  return {
    refresh,
    /** For work that must not overlap a sync. */
    betweenRuns: inTurn,
    stop() {
      stopped = true;
      clearTimeout(retry);
    },
  };
}
