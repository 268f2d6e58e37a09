import { randomBytes } from 'node:crypto';
import type { Database } from '../db/database';
import { secrets } from './schema';

export const SECRET = Symbol('secret');

/** Kept in the database, so that restarts and other instances honour the same tokens. */
export async function ownSecret(db: Database): Promise<string> {
  const made = { name: 'auth', value: randomBytes(32).toString('base64url') };
  const [kept = made] = await db
    .insert(secrets)
    .values(made)
    .onConflictDoUpdate({ target: secrets.name, set: { name: made.name } })
    .returning();
  return kept.value;
}
