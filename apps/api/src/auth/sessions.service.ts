import { Inject, Injectable } from '@nestjs/common';
import type { Session, User } from '@recovery/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import { toUser, userColumns } from '../account/user';
import { DATABASE, type Database } from '../db/database';
import { sessions, users } from './schema';
import { Tokens } from './tokens';

/** A session ends after this long without a refresh. */
export const SESSION_SECONDS = 60 * 86_400;

const isLive = gt(sessions.expiresAt, sql`now()`);

@Injectable()
export class SessionsService {
  private readonly memberQuery;

  constructor(
    @Inject(DATABASE) private readonly db: Database,
    @Inject(Tokens) private readonly tokens: Tokens,
  ) {
    this.memberQuery = db
      .select(userColumns)
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(sessions.token, sql.placeholder('sessionKey')), isLive))
      .prepare('session_member');
  }

  /** Asks the database every time, so that sign-out and deletion take effect at once. */
  async memberFor(accessToken: string): Promise<User> {
    return this.memberOf(await this.tokens.read('access', accessToken));
  }

  async describe(sessionKey: string): Promise<Session> {
    return {
      user: await this.memberOf(sessionKey),
      accessToken: await this.tokens.sign('access', sessionKey),
      refreshToken: await this.tokens.sign('refresh', sessionKey),
    };
  }

  /** The refresh token stays the same, so a lost reply signs nobody out. */
  async refresh(refreshToken: string): Promise<Session> {
    const sessionKey = await this.tokens.read('refresh', refreshToken);
    await this.db
      .update(sessions)
      .set({ expiresAt: new Date(Date.now() + SESSION_SECONDS * 1000) })
      .where(and(eq(sessions.token, sessionKey), isLive));
    return this.describe(sessionKey);
  }

  async end(refreshToken: string): Promise<void> {
    const sessionKey = await this.tokens.read('refresh', refreshToken);
    await this.db.delete(sessions).where(eq(sessions.token, sessionKey));
  }

  private async memberOf(sessionKey: string): Promise<User> {
    const [row] = await this.memberQuery.execute({ sessionKey });
    return toUser(row);
  }
}
