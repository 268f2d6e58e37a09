import { type HealthRecords, type NightCorrection, packRecords } from '@recovery/core';
import type { Database, Queries } from '@/db/database';
import {
  ensureProfile,
  type ProfilePatch,
  readProfile,
  saveProfile,
} from '@/features/profile/profile-store';
import { saveCorrection } from '@/features/scores/corrections';
import { putPacks } from '@/features/scores/pack-store';
import { needsRebuild } from '@/features/scores/update-scores';
import type { HealthSource } from '@/platform/health/health-source';
import { createRefresher, loadSampleSource, pull } from './refresher';
import { createScoreKeeper, readStored, type Surroundings } from './score-keeper';
import { type ImportedRecords, type ImportOptions, storeImport } from './store-import';

export interface SessionSetup extends Surroundings {
  birthYear: number;
  sample: { open(): Promise<Database>; delete(): Promise<void> };
  device: HealthSource | null;
}

export type HealthSession = Awaited<ReturnType<typeof openHealthSession>>;

/** One account's health data and every way of changing it. It opens on stored scores. */
export async function openHealthSession(setup: SessionSetup) {
  const { account, sample, device, now } = setup;
  const profile = await ensureProfile(account, setup.birthYear);
  const db = profile.sampleZone === null ? account : await sample.open();
  const keeper = createScoreKeeper({ db, ...(await readStored(account, db)) }, setup);
  if (await needsRebuild(db)) await keeper.rescoreAfter(async () => {});
  const refresher = createRefresher(keeper, device, now);
  const showsSample = () => keeper.state.getState().db !== account;

  async function updateProfile(patch: ProfilePatch): Promise<void> {
    if ('maxHeartRate' in patch) return keeper.rescoreAfter(() => saveProfile(account, patch));
    const consentTime = 'aiConsent' in patch && { aiConsentAt: patch.aiConsent ? now() : null };
    // Withdrawing consent must not wait for a long scoring run.
    await saveProfile(account, { ...patch, ...consentTime });
    keeper.state.setState({ profile: await readProfile(account) });
  }

  /** Writes to the account's own data and then shows it, leaving any sample data. */
  const showOwnData = (
    write: (tx: Queries) => Promise<void>,
    onScoring?: (share: number) => void,
  ) =>
    refresher.betweenRuns(async () => {
      const hadSample = showsSample();
      await keeper.rescoreAfter(async () => {
        await account.transaction(async (tx) => {
          await write(tx);
          await saveProfile(tx, { sampleZone: null });
        });
        return account;
      }, onScoring);
      if (hadSample) await sample.delete();
      void refresher.refresh();
    });

  const showSample = () =>
    refresher.betweenRuns(async () => {
      if (showsSample()) return;
      const [sampleZone, time] = [setup.zone(), now()];
      // A kill can leave part of an earlier sample behind.
      await sample.delete();
      const sampleDb = await sample.open();
      await pull(keeper, await loadSampleSource(sampleZone, time), { db: sampleDb, now: time });
      await keeper.rescoreAfter(async () => {
        await saveProfile(account, { sampleZone });
        return sampleDb;
      });
    });

  const setSample = (on: boolean) => (on ? showSample() : showOwnData(async () => {}));

  return {
    state: keeper.state,
    hasHealthStore: device !== null,
    refresh: refresher.refresh,
    stop: refresher.stop,
    updateProfile,
    showOwnData,
    setSample,

    /** Says whether anything may be read. Reading goes on after it settles. */
    async requestAccess(): Promise<boolean> {
      if (!device) return false;
      const { readable } = await device.requestAccess();
      const denied = readable.length === 0;
      keeper.state.setState({ denied });
      await updateProfile({ healthConnected: true });
      if (showsSample() && !denied) await setSample(false);
      else void refresher.refresh();
      return !denied;
    },

    openAccessSettings: async () => device?.openSettings(),

    /** All or nothing. It can be cancelled until the records are stored, at half of its progress. */
    importRecords: (records: ImportedRecords, { signal, onProgress }: ImportOptions = {}) =>
      showOwnData(
        async (tx) => {
          await storeImport(tx, records, {
            signal,
            onProgress: (share) => onProgress?.(share / 2),
          });
          const maxHeartRate = (await readProfile(tx)).maxHeartRate ?? records.maxHeartRate ?? null;
          await saveProfile(tx, { maxHeartRate });
        },
        (share) => onProgress?.((1 + share) / 2),
      ),

    /** Safe to repeat with the same id. It is the member's own, so it outlives any sample data. */
    saveWatchWorkout: (id: string, records: Partial<HealthRecords>) =>
      keeper.rescoreAfter(async (shown) => {
        const parts = packRecords(records).map((pack) => ({ part: id, pack }));
        for (const each of new Set([account, shown])) {
          await each.transaction((tx) => putPacks(tx, 'watch', parts));
        }
      }),

    correctNight: (date: string, correction: NightCorrection | null) =>
      keeper.rescoreAfter((shown) =>
        shown.transaction((tx) => saveCorrection(tx, date, correction)),
      ),
  };
}
