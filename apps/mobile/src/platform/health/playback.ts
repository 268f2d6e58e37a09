import type { HealthRecords, Span } from '@recovery/core';
import { zoneAt, type ZoneChange } from '@recovery/imports/zones';
import { HEALTH_TYPES, type HealthSource } from './health-source';

export type Recording = HealthRecords & { zones: ZoneChange[] };

/**
 * A health store that plays back a recording, as far as it has got by `now`. `load` gives at least
 * the records that start at or after its argument.
 */
export function playbackSource(
  load: (from: number) => Promise<Recording>,
  now: number,
): HealthSource {
  async function read<T extends Span>(from: number, to: number, pick: (all: Recording) => T[]) {
    const recording = await load(from);
    return pick(recording)
      .filter(({ start, end }) => start >= from && start < to && end <= now)
      .map((record) => ({ ...record, zone: zoneAt(recording.zones, record.start) }));
  }
  const access = async () => ({ readable: [...HEALTH_TYPES], hidesDenial: false });

  return {
    requestAccess: access,
    currentAccess: access,
    readSamples: (type, from, to) =>
      read(from, to, ({ samples }) => samples.filter((sample) => sample.type === type)),
    readSleep: (from, to) => read(from, to, ({ sleep }) => sleep),
    readWorkouts: (from, to) => read(from, to, ({ workouts }) => workouts),
    readChanges: async (_type, cursor) => ({
      changed: [{ start: Number(cursor ?? now), end: now }],
      staleIds: [],
      cursor: String(now),
      hasMore: false,
      expired: false,
    }),
    earliestReadable: async () => null,
    openSettings: async () => {},
  };
}
