import { atomically, type Connection } from './database';
import { StorageError } from './storage-error';

/** Each script commits with its number, so a kill leaves the old version or the new one. */
export async function migrate(connection: Connection, scripts: readonly string[]): Promise<void> {
  const [row] = await connection.query('pragma user_version', []);
  const applied = Number(row?.[0]);
  if (applied > scripts.length) {
    throw new StorageError('Your data was saved by a newer version of the app. Update the app.');
  }
  for (const [index, script] of scripts.entries()) {
    if (index < applied) continue;
    await atomically(connection, () =>
      connection.script(`${script};\npragma user_version = ${index + 1}`),
    );
  }
}
