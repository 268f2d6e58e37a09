import { StorageError } from '@/db/storage-error';
import { Notice } from './notice';

/** Says that a write to the device failed; nothing while `error` is null. */
export function SaveFailure({ error }: { error: unknown }) {
  if (!error) return null;
  const message =
    error instanceof StorageError ? error.message : 'This was not saved. Please try again.';
  return <Notice tone="error" message={message} />;
}
