import type { Span } from '@recovery/core';
import { zoneAt, type ZoneChange } from '@recovery/imports/zones';
import { and, desc, eq, lte, notBetween, sql } from 'drizzle-orm';
import type { Queries } from '@/db/database';
import { finite } from '@/db/finite';
import { zoneSightings } from '@/db/schema';

export async function readZoneHistory(db: Queries): Promise<ZoneChange[]> {
  const rows = await db.values<[number, string]>(sql`
    select at, zone
    from (select at, zone, lag(zone) over (order by at) as previous from ${zoneSightings})
    where zone is not previous
    order by at`);
  return rows.map(([from, zone]) => ({ from, zone }));
}

/** A sighting is kept even when it changes nothing, as an earlier one may arrive later. */
export async function addRecordZones(tx: Queries, seen: readonly ZoneChange[]): Promise<void> {
  if (seen.length === 0) return;
  await tx
    .insert(zoneSightings)
    .values(seen.map(({ from, zone }) => ({ at: from, zone, seenBy: 'records' as const })))
    .onConflictDoNothing();
}

export async function noteDeviceZone(tx: Queries, at: number, zone: string): Promise<void> {
  const [latest] = await tx
    .select()
    .from(zoneSightings)
    .where(lte(zoneSightings.at, at))
    .orderBy(desc(zoneSightings.at))
    .limit(1);
  if (latest?.zone === zone) return;
  await tx
    .insert(zoneSightings)
    .values({ at, zone, seenBy: 'device' })
    .onConflictDoUpdate({ target: zoneSightings.at, set: { zone, seenBy: 'device' } });
}

/**
 * Takes a file's zones for the part of its span that has no records yet. In `settled` spans the
 * days keep their dates, since an export without zones only knows where it was made.
 */
export async function addImportedZones(
  tx: Queries,
  zones: readonly ZoneChange[],
  span: Span,
  settled: readonly Span[],
): Promise<void> {
  const isNew = (at: number) =>
    at >= span.start &&
    at <= span.end &&
    !settled.some(({ start, end }) => at >= start && at <= end);
  const known = await readZoneHistory(tx);
  const sightingsIn = (history: readonly ZoneChange[], instants: number[]) =>
    history.length === 0 ? [] : instants.map((from) => ({ from, zone: zoneAt(history, from)! }));

  // Where the device was while nothing was recorded says less than the file does.
  await tx
    .delete(zoneSightings)
    .where(
      and(
        eq(zoneSightings.seenBy, 'device'),
        lte(zoneSightings.at, span.end),
        ...settled.map(({ start, end }) => notBetween(zoneSightings.at, start, finite(end))),
      ),
    );
  const settledStarts = settled.map(({ start }) => start);
  const newStarts = [span.start, ...settled.map(({ end }) => end + 1), ...zones.map((z) => z.from)];
  await addRecordZones(tx, sightingsIn(known, settledStarts));
  await addRecordZones(tx, sightingsIn(zones, newStarts.filter(isNew)));
}
