import { clamp } from '@recovery/core';
import { and, between, eq } from 'drizzle-orm';
import type { Database, Queries } from '@/db/database';
import { journalEntries, ownFactors } from '@/db/schema';
import { BUILT_IN_FACTORS, ownFactor, type Factor } from './factors';

export const HIGHEST_COUNT = 99;

export async function allFactors(db: Queries): Promise<Factor[]> {
  const own = await db.select().from(ownFactors).orderBy(ownFactors.name);
  return [...BUILT_IN_FACTORS, ...own.map(ownFactor)];
}

export const entriesBetween = (db: Queries, from: string, to: string) =>
  db
    .select()
    .from(journalEntries)
    .where(between(journalEntries.date, from, to));

/** Marks every factor that has no entry yet as "without". */
export async function fillInDay(db: Queries, date: string): Promise<void> {
  const blanks = (await allFactors(db)).map(({ key }) => ({ date, factor: key, value: 0 }));
  await db.insert(journalEntries).values(blanks).onConflictDoNothing();
}

export interface FactorChange {
  date: string;
  factor: string;
  /** A step works on the stored value, so quick taps all count. */
  change: 'toggle' | 1 | -1;
}

/** Any change fills in the whole day, as the member sees it. */
export function changeFactor(db: Database, { date, factor, change }: FactorChange): Promise<void> {
  const entry = and(eq(journalEntries.date, date), eq(journalEntries.factor, factor));
  return db.transaction(async (tx) => {
    await fillInDay(tx, date);
    const [stored] = await tx.select().from(journalEntries).where(entry);
    const before = stored?.value ?? 0;
    const value =
      change === 'toggle' ? Number(before === 0) : clamp(before + change, 0, HIGHEST_COUNT);
    await tx.update(journalEntries).set({ value }).where(entry);
  });
}

export async function clearDay(db: Queries, date: string): Promise<void> {
  await db.delete(journalEntries).where(eq(journalEntries.date, date));
}

/** Adds a factor, or changes the one called `formerName` and keeps its entries. */
export function saveOwnFactor(
  db: Database,
  { formerName, ...factor }: typeof ownFactors.$inferSelect & { formerName?: string },
): Promise<void> {
  return db.transaction(async (tx) => {
    if (formerName === undefined) return void (await tx.insert(ownFactors).values(factor));
    await tx.update(ownFactors).set(factor).where(eq(ownFactors.name, formerName));
    await tx
      .update(journalEntries)
      .set({ factor: factor.name })
      .where(eq(journalEntries.factor, formerName));
  });
}

export function deleteOwnFactor(db: Database, name: string): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.delete(journalEntries).where(eq(journalEntries.factor, name));
    await tx.delete(ownFactors).where(eq(ownFactors.name, name));
  });
}
