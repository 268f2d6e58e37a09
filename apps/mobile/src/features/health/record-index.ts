import { and, eq, gt, inArray, max, sql } from 'drizzle-orm';
import murmurHash from 'imurmurhash';
import type { Queries } from '@/db/database';
import { recordIds } from '@/db/schema';
import type { HealthType } from '@/platform/health/health-source';

const daysPerRead = 60;

const hashOf = (id: string) => murmurHash(id).result();

/** Notes that the health store gave records on these UTC days, and which. */
export async function indexDays(
  tx: Queries,
  type: HealthType,
  idsByDay: Map<number, string[]>,
): Promise<void> {
  const rows = [...idsByDay].map(([utcDay, ids]) => {
    const hashes = Uint32Array.from(new Set(ids), hashOf);
    return { type, utcDay, hashes: new Uint8Array(hashes.buffer) };
  });
  if (rows.length === 0) return;
  await tx
    .insert(recordIds)
    .values(rows)
    .onConflictDoUpdate({
      target: [recordIds.type, recordIds.utcDay],
      set: { hashes: sql`excluded.hashes` },
    });
}

/** Forgets these UTC days, and gives those of them on which this health store had records. */
export async function unindexDays(
  tx: Queries,
  type: HealthType,
  days: number[],
): Promise<number[]> {
  if (days.length === 0) return [];
  const rows = await tx
    .delete(recordIds)
    .where(and(eq(recordIds.type, type), inArray(recordIds.utcDay, days)))
    .returning({ utcDay: recordIds.utcDay });
  return rows.map((row) => row.utcDay);
}

export async function lastIndexedDay(db: Queries, type: HealthType): Promise<number | null> {
  const [row] = await db
    .select({ utcDay: max(recordIds.utcDay) })
    .from(recordIds)
    .where(eq(recordIds.type, type));
  return row?.utcDay ?? null;
}

/** The UTC days that hold any of these records. A clash of hashes only adds a day to read. */
export async function daysHolding(
  db: Queries,
  type: HealthType,
  ids: readonly string[],
): Promise<number[]> {
  const wanted = new Set(ids.map(hashOf));
  const days: number[] = [];
  let after = wanted.size > 0 ? Number.MIN_SAFE_INTEGER : undefined;
  while (after !== undefined) {
    const rows = await db
      .select()
      .from(recordIds)
      .where(and(eq(recordIds.type, type), gt(recordIds.utcDay, after)))
      .orderBy(recordIds.utcDay)
      .limit(daysPerRead);
    for (const { utcDay, hashes } of rows) {
      if (new Uint32Array(hashes.buffer).some((hash) => wanted.has(hash))) days.push(utcDay);
    }
    after = rows[daysPerRead - 1]?.utcDay;
  }
  return days;
}
