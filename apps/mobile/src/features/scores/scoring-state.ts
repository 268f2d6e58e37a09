import { sql } from 'drizzle-orm';
import type { Queries } from '@/db/database';
import { scoring } from '@/db/schema';

export type ScoringState = Omit<typeof scoring.$inferSelect, 'id'>;

const neverScored: ScoringState = {
  builtWith: null,
  changedFrom: null,
  offsets: [],
  offsetsKey: null,
  labelledUntil: 0,
};

export async function readScoringState(db: Queries): Promise<ScoringState> {
  const [row] = await db.select().from(scoring);
  return row ?? neverScored;
}

export async function saveScoringState(db: Queries, state: Partial<ScoringState>): Promise<void> {
  await db
    .insert(scoring)
    .values({ ...state, id: 1 })
    .onConflictDoUpdate({ target: scoring.id, set: state });
}

/** Belongs in the transaction that makes the change, so that a kill never leaves stale scores. */
export async function markChanged(tx: Queries, instant: number): Promise<void> {
  await tx
    .insert(scoring)
    .values({ id: 1, changedFrom: instant })
    .onConflictDoUpdate({
      target: scoring.id,
      set: { changedFrom: sql`min(coalesce(${scoring.changedFrom}, ${instant}), ${instant})` },
    });
}
