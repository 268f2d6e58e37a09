import { PASSWORD_LENGTH } from '@recovery/contract';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { betterAuth } from 'better-auth/minimal';
import type { Database } from '../db/database';
import { credentials, sessions, users, verifications } from './schema';
import { SESSION_SECONDS } from './sessions.service';

export type BetterAuth = ReturnType<typeof createBetterAuth>;

/** Its own routes are never mounted: SignInService calls it. */
export function createBetterAuth(db: Database, secret: string) {
  return betterAuth({
    secret,
    // It makes links from this, and we send none.
    baseURL: 'http://localhost',
    database: drizzleAdapter(db, {
      provider: 'pg',
      transaction: true,
      schema: { user: users, session: sessions, account: credentials, verification: verifications },
    }),
    emailAndPassword: {
      enabled: true,
      minPasswordLength: PASSWORD_LENGTH.min,
      maxPasswordLength: PASSWORD_LENGTH.max,
    },
    user: { additionalFields: { authSubject: { type: 'string' }, birthYear: { type: 'number' } } },
    session: { expiresIn: SESSION_SECONDS },
    // The stores take an account's id only as a UUID.
    advanced: { database: { generateId: 'uuid' } },
    // Its log lines carry email addresses.
    logger: { disabled: true },
    telemetry: { enabled: false },
  });
}
