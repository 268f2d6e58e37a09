import { and, eq, lte, ne, sql } from 'drizzle-orm';
import { z } from 'zod';
import { users } from '../auth/schema';
import type { Database } from '../db/database';
import { Refusal } from '../http/refusal';
import { purchases } from './schema';
import type { Statement } from './stores/store';

/** Later than any statement, so a replaced subscription can never come back. */
const FOR_GOOD = new Date('9999-01-01');

const taken = () =>
  new Refusal(
    'purchase_taken',
    'This subscription belongs to another account. Sign in to that one.',
  );

/** A subscription outlives a deleted account, and may then be restored to a new one. */
async function boughtByAnother(db: Database, userId: string, { boughtBy }: Statement) {
  const buyer = z.guid().safeParse(boughtBy).data;
  if (!buyer) return false;
  return (await db.$count(users, and(eq(users.id, buyer), ne(users.id, userId)))) > 0;
}

/** Binds a purchase to this account, or updates it if it is already theirs. Run in a transaction. */
export async function record(db: Database, userId: string, statement: Statement): Promise<void> {
  if (await boughtByAnother(db, userId, statement)) throw taken();
  const { store, purchaseId, plan, status, expiresAt, isTest, statedAt, replaces } = statement;
  const state = { plan, status, expiresAt, isTest, statedAt };
  const row = { store, purchaseId, userId, ...state, hadTrial: status === 'trial' };
  const target = [purchases.store, purchases.purchaseId];

  await db
    .insert(purchases)
    .values(row)
    .onConflictDoUpdate({
      target,
      set: { ...state, hadTrial: sql`${purchases.hadTrial} or ${row.hadTrial}` },
      setWhere: and(eq(purchases.userId, userId), lte(purchases.statedAt, statedAt)),
    });
  const mine = and(
    eq(purchases.userId, userId),
    eq(purchases.store, store),
    eq(purchases.purchaseId, purchaseId),
  );
  if ((await db.$count(purchases, mine)) === 0) throw taken();

  if (!replaces) return;
  const retired = { status: 'expired', expiresAt: statedAt, statedAt: FOR_GOOD } as const;
  await db
    .insert(purchases)
    .values({ ...row, purchaseId: replaces, hadTrial: false, ...retired })
    .onConflictDoUpdate({ target, set: retired, setWhere: ne(purchases.statedAt, FOR_GOOD) });
}
