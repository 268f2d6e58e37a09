import { useMutation, useQueryClient } from '@tanstack/react-query';
import { StorageError } from '@/db/storage-error';
import { useDatabase } from '@/db/use-database';
import { useHealthSession } from '@/features/health/session-context';
import type { ChosenFile } from '@/platform/files/files';
import { BackupError } from './backup-format';

/** The schemas and the file pickers stay out of the start-up bundle. */
export const loadBackupActions = () => import('./backup-actions');

export function useBackup() {
  const db = useDatabase();
  const queries = useQueryClient();
  const { showOwnData } = useHealthSession();
  return {
    exporting: useMutation({
      mutationFn: async () => (await loadBackupActions()).exportBackup(db),
    }),
    choosing: useMutation({ mutationFn: async () => (await loadBackupActions()).chooseBackup() }),
    restoring: useMutation({
      async mutationFn(file: ChosenFile) {
        const { restoreBackup } = await loadBackupActions();
        await showOwnData((tx) => restoreBackup(tx, file));
        void queries.invalidateQueries();
      },
    }),
  };
}

export const describeRestoreFailure = (error: unknown): string =>
  error instanceof BackupError || error instanceof StorageError
    ? `${error.message} Your data is unchanged.`
    : 'This file could not be read. Your data is unchanged.';
