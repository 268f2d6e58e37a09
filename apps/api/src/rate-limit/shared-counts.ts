import type { ThrottlerStorage } from '@nestjs/throttler';
import { lte, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { rateWindows } from './schema';

/** Counts in the database, so that a limit holds across instances and restarts. */
export function sharedCounts(db: Database): ThrottlerStorage {
  return {
    async increment(key, windowMs, limit) {
      const now = Date.now();
      await db.delete(rateWindows).where(lte(rateWindows.endsAt, new Date(now)));
      const first = { key, hits: 1, endsAt: new Date(now + windowMs) };
      const [{ hits, endsAt } = first] = await db
        .insert(rateWindows)
        .values(first)
        .onConflictDoUpdate({
          target: rateWindows.key,
          set: { hits: sql`${rateWindows.hits} + 1` },
        })
        .returning();
      const seconds = Math.ceil((endsAt.getTime() - now) / 1000);
      return {
        totalHits: hits,
        isBlocked: hits > limit,
        timeToExpire: seconds,
        timeToBlockExpire: seconds,
      };
    },
  };
}
