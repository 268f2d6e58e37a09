import pLimit from 'p-limit';
import { connect, deleteFiles } from './connection';
import { createDatabase, type Database } from './database';
import { migrate } from './migrate';
import bundled from './migrations/migrations';

const scripts: string[] = Object.values(bundled.migrations);
const open = new Map<string, Database>();
// On the web, two calls that both start the SQLite worker break it.
const oneAtATime = pLimit(1);

export const accountFile = (accountId: string) => `${encodeURIComponent(accountId)}.db`;
export const sampleFile = (accountId: string) => `${encodeURIComponent(accountId)}.sample`;

async function connectAndMigrate(name: string): Promise<Database> {
  const connection = await connect(name);
  try {
    await migrate(connection, scripts);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(name, connection);
}

async function closeIfOpen(name: string): Promise<void> {
  const database = open.get(name);
  open.delete(name);
  await database?.close();
}

export const openDatabase = (name: string) =>
  oneAtATime(async () => {
    const database = open.get(name) ?? (await connectAndMigrate(name));
    open.set(name, database);
    return database;
  });

/** Lends the account's database as it is, without migrating it, to save what it holds. */
export const rescueDatabase = (accountId: string, work: (db: Database) => Promise<void>) =>
  oneAtATime(async () => {
    const name = accountFile(accountId);
    await closeIfOpen(name);
    const database = createDatabase(name, await connect(name));
    await work(database).finally(database.close);
  });

export const closeAccountData = (accountId: string) =>
  oneAtATime(async () => {
    await closeIfOpen(sampleFile(accountId));
    await closeIfOpen(accountFile(accountId));
  });

export const deleteDatabase = (name: string) =>
  oneAtATime(async () => {
    await closeIfOpen(name);
    await deleteFiles(name);
  });

/** Removes everything the account has stored in databases, open or not. Safe to repeat. */
export async function deleteAccountData(accountId: string): Promise<void> {
  await deleteDatabase(sampleFile(accountId));
  await deleteDatabase(accountFile(accountId));
}
