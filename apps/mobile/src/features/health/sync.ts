import { sum } from '@recovery/core';
import { StorageError } from '@/db/storage-error';
import { HealthReadError, type HealthType } from '@/platform/health/health-source';
import { type SyncContext, TypeSync } from './type-sync';

const daysPerRound = 28;

export interface SyncSteps {
  /** Called when recent days are stored and history is still to come. */
  onRecent?: () => Promise<void>;
  onProgress?: (share: number) => void;
}

const failureOf = (error: unknown) => (error instanceof HealthReadError ? error.failure : 'failed');

const stopsEveryType = (error: unknown) =>
  error instanceof StorageError || ['locked', 'rateLimited'].includes(failureOf(error));

/**
 * Stores what is new in a health store: recent days of every type first, then history. A type that
 * fails keeps its stored days and does not hold up the others; its error is thrown at the end.
 */
export async function syncHealth(
  types: readonly HealthType[],
  context: SyncContext,
  { onRecent, onProgress }: SyncSteps = {},
): Promise<void> {
  const working = new Set(types.map((type) => new TypeSync(type, context)));
  const errors: unknown[] = [];
  const daysLeft = () => sum([...working].map((sync) => sync.daysLeft));

  async function forEachType(step: (sync: TypeSync) => Promise<void>) {
    for (const sync of [...working]) {
      await step(sync).catch((error: unknown) => {
        if (stopsEveryType(error)) throw error;
        working.delete(sync);
        if (failureOf(error) !== 'denied') errors.push(error);
      });
    }
  }

  await forEachType((sync) => sync.readRecent());
  const total = daysLeft();
  if (total > 0) await onRecent?.();
  while (daysLeft() > 0) {
    onProgress?.(1 - daysLeft() / total);
    await forEachType((sync) => sync.readEarlier(daysPerRound));
  }
  if (errors.length > 0) throw errors[0];
}

const messages = {
  locked: 'Health data cannot be read while the phone is locked. It will be read again shortly.',
  rateLimited: 'The health store asked for a pause. Reading will continue shortly.',
  denied: 'Health access was withdrawn. Your stored days are unchanged.',
  failed: 'Some health data could not be read. Your stored days are unchanged.',
};

export const describeSyncFailure = (error: unknown): string =>
  error instanceof StorageError ? error.message : messages[failureOf(error)];
