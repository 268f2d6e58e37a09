import { useMutation, useQueryClient } from '@tanstack/react-query';
import { attachments } from '@/db/schema';
import { StorageError } from '@/db/storage-error';
import { useDatabase } from '@/db/use-database';
import { useAccountQueue } from '@/features/account/use-account-queue';
import { useHealthSession } from '@/features/health/session-context';
import type { ChosenFile } from '@/platform/files/files';
import { BackupError } from './backup-format';

/** The schemas and the file pickers are only loaded when they are needed. */
const loadBackupActions = () => import('./backup-actions');

export function useBackup() {
  const db = useDatabase();
  const queries = useQueryClient();
  const { showOwnData } = useHealthSession();
  const [uploads, lookups] = [useAccountQueue('attachment'), useAccountQueue('barcode')];
  return {
    exporting: useMutation({
      mutationFn: async () => (await loadBackupActions()).exportBackup(db),
    }),
    choosing: useMutation({ mutationFn: async () => (await loadBackupActions()).chooseBackup() }),
    restoring: useMutation({
      async mutationFn(file: ChosenFile) {
        const { restoreBackup } = await loadBackupActions();
        await showOwnData(async (tx) => {
          // The queue deletes the server's copy of each file that turns out to be gone.
          const before = await tx.select({ id: attachments.id }).from(attachments);
          for (const { id } of before) await uploads.add(id);
          await restoreBackup(tx, file);
        });
        void queries.invalidateQueries();
        for (const queue of [uploads, lookups]) void queue.drain();
      },
    }),
  };
}

export const describeRestoreFailure = (error: unknown): string =>
  error instanceof BackupError || error instanceof StorageError
    ? `${error.message} Your data is unchanged.`
    : 'This file could not be read. Your data is unchanged.';
