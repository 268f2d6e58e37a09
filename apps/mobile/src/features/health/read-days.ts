import {
  DAY,
  type DayPack,
  groupBy,
  type HealthRecords,
  packRecords,
  type Span,
  utcDayOf,
} from '@recovery/core';
import type { ZoneChange } from '@recovery/imports/zones';
import type { Queries } from '@/db/database';
import { deletePacks, putPacks } from '@/features/scores/pack-store';
import { addRecordZones } from '@/features/scores/zone-history';
import type { HealthSource, HealthType, Sourced } from '@/platform/health/health-source';
import { indexDays, unindexDays } from './record-index';

/** What a health store holds of one type on some UTC days. */
export interface DaysRead {
  type: HealthType;
  packs: DayPack[];
  idsByDay: Map<number, string[]>;
  zones: ZoneChange[];
}

function read(source: HealthSource, type: HealthType, { start, end }: Span) {
  if (type === 'sleep') return source.readSleep(start, end);
  return type === 'workouts'
    ? source.readWorkouts(start, end)
    : source.readSamples(type, start, end);
}

/** A day's first zone and its changes, so that a day of samples is not a sighting each. */
function zonesOf(day: Sourced<Span>[]): ZoneChange[] {
  return day
    .flatMap(({ start, zone }) => (zone ? [{ from: Math.floor(start), zone }] : []))
    .sort((a, b) => a.from - b.from)
    .filter(({ zone }, at, all) => zone !== all[at - 1]?.zone);
}

export async function readDays(
  source: HealthSource,
  type: HealthType,
  firstDay: number,
  lastDay: number,
): Promise<DaysRead> {
  const span = { start: firstDay * DAY, end: (lastDay + 1) * DAY };
  const all: Sourced<Span>[] = await read(source, type, span);
  const records = all.filter(({ start }) => start >= span.start && start < span.end);
  const byDay = [...groupBy(records, ({ start }) => utcDayOf(start))];
  const list = type === 'sleep' || type === 'workouts' ? type : 'samples';
  return {
    type,
    packs: packRecords({ [list]: records } as Partial<HealthRecords>),
    idsByDay: new Map(byDay.map(([day, ofDay]) => [day, ofDay.flatMap(({ id }) => id ?? [])])),
    zones: byDay.flatMap(([, ofDay]) => zonesOf(ofDay)),
  };
}

/** Stores what was read. Of the days found empty, only those in `clearable` are emptied. */
export async function storeDays(tx: Queries, read: DaysRead, clearable: number[]): Promise<void> {
  const { type, packs, idsByDay, zones } = read;
  const emptied = clearable.filter((day) => !packs.some(({ utcDay }) => utcDay === day));
  const parts = packs.map((pack) => ({ part: type, pack }));
  // A day restored from a backup was never in this health store, so it is not missing from it.
  await deletePacks(tx, 'store', type, await unindexDays(tx, type, emptied));
  await putPacks(tx, 'store', parts);
  await indexDays(tx, type, idsByDay);
  await addRecordZones(tx, zones);
}
