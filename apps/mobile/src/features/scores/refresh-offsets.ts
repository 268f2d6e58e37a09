import { Calendar, DAY, type OffsetChange } from '@recovery/core';
import { offsetTable } from '@recovery/imports/zones';
import type { Queries } from '@/db/database';
import { firstPackFrom, lastRecordEnd } from './pack-store';
import { markChanged, readScoringState, saveScoringState } from './scoring-state';
import { noteDeviceZone, readZoneHistory } from './zone-history';

const YEAR = 365 * DAY;

/** Null when the tables agree, and -Infinity when they differ from the start. */
function firstDifference(a: OffsetChange[], b: OffsetChange[]): number | null {
  const [one, other] = [new Calendar(a), new Calendar(b)];
  const instants = [-Infinity, ...[...a, ...b].map(({ from }) => from).sort((x, y) => x - y)];
  return instants.find((at) => one.offsetAt(at) !== other.offsetAt(at)) ?? null;
}

/**
 * Notes the device's zone and resolves the zone history into the offsets that scoring uses. They
 * are stored, because resolving years of zone rules is too slow for every launch.
 */
export async function refreshOffsets(tx: Queries, now: number, zone?: string): Promise<void> {
  const state = await readScoringState(tx);
  const recordedUntil = Math.min(now, (await lastRecordEnd(tx)) ?? 0);
  const labelledUntil = Math.max(state.labelledUntil, recordedUntil);
  // With the clock set back, a new zone still starts after the records that are stored.
  if (zone) await noteDeviceZone(tx, Math.max(now, labelledUntil), zone);

  const history = await readZoneHistory(tx);
  const firstDay = await firstPackFrom(tx, -Infinity);
  const earliest = Math.min(now, firstDay === null ? now : firstDay * DAY);
  const start = Math.floor(earliest / YEAR) * YEAR;
  const end = (Math.floor(now / YEAR) + 2) * YEAR;
  const offsetsKey = JSON.stringify([start, end, history]);
  if (offsetsKey === state.offsetsKey) return saveScoringState(tx, { labelledUntil });

  const offsets = offsetTable(history, start, end);
  await saveScoringState(tx, { offsets, offsetsKey, labelledUntil });
  const moved = firstDifference(state.offsets, offsets);
  // The day before ends where the moved one starts.
  if (moved !== null) await markChanged(tx, Math.max(moved, earliest) - DAY);
}
