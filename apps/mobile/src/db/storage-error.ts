/** A storage failure whose message can be shown to the member as it is. */
export class StorageError extends Error {
  override name = 'StorageError';
}

const outOfSpace = /disk is full|SQLITE_FULL|quota|no space/i;

export function explainStorageError(error: unknown): unknown {
  if (error instanceof StorageError || !outOfSpace.test(String(error))) return error;
  return new StorageError(
    'Storage on this device is full, so this was not saved. Free some space and try again.',
    { cause: error },
  );
}
