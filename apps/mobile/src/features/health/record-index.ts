import { and, eq, gt, inArray } from 'drizzle-orm';
import murmurHash from 'imurmurhash';
import type { Queries } from '@/db/database';
import { recordIds } from '@/db/schema';
import type { HealthType } from '@/platform/health/health-source';

const daysPerRead = 60;

const hashOf = (id: string) => murmurHash(id).result();

/** Replaces the ids that are known for each of these UTC days. */
export async function indexRecords(
  tx: Queries,
  type: HealthType,
  idsByDay: Map<number, string[]>,
): Promise<void> {
  await tx
    .delete(recordIds)
    .where(and(eq(recordIds.type, type), inArray(recordIds.utcDay, [...idsByDay.keys()])));
  const rows = [...idsByDay]
    .filter(([, ids]) => ids.length > 0)
    .map(([utcDay, ids]) => {
      const hashes = Uint32Array.from(new Set(ids), hashOf);
      return { type, utcDay, hashes: new Uint8Array(hashes.buffer) };
    });
  if (rows.length > 0) await tx.insert(recordIds).values(rows);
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
