import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

/** Set by scripts/with-postgres.ts. Without it, tests run on the embedded database. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

export async function administer(statement) {
  const client = new Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database: the settings that name it, and a way to throw it away. */
export async function scratchDatabase() {
  if (!postgresUrl) {
    const DATA_DIR = mkdtempSync(join(tmpdir(), 'recovery-api-'));
    return {
      env: { DATA_DIR },
      drop: async () => rmSync(DATA_DIR, { recursive: true, force: true }),
    };
  }
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    name,
    env: { DATABASE_URL: new URL(name, postgresUrl).href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
