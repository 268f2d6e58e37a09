import { format } from 'date-fns/format';
import type { Database } from '@/db/database';
import { files } from '@/platform/files';
import { writeBackup } from './write-backup';

export { restoreBackup } from './restore-backup';

export const chooseBackup = () => files.choose();

export const exportBackup = (db: Database): Promise<void> =>
  files.save(`recovery-tracker-${format(Date.now(), 'yyyy-MM-dd')}.jsonl`, (append) =>
    writeBackup(db, append),
  );
