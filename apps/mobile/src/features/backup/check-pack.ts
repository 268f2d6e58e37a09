import {
  decodePack,
  encodePack,
  HRV_METHODS,
  packRecords,
  SAMPLE_TYPES,
  SLEEP_STAGES,
  type StoredPack,
  unpack,
  WORKOUT_CATEGORIES,
} from '@recovery/core';
import * as z from 'zod/mini';

const amount = z.number().check(z.minimum(0));
const recorded = { start: z.int(), end: z.int(), source: z.string() };

const header = z.object({
  runs: z.array(
    z.strictObject({
      type: z.enum(SAMPLE_TYPES),
      source: z.string(),
      method: z.optional(z.enum(HRV_METHODS)),
      provisional: z.optional(z.boolean()),
      count: z.int().check(z.minimum(1)),
      spans: z.boolean(),
      bytes: z.boolean(),
    }),
  ),
  sleep: z.array(z.object({ ...recorded, stage: z.enum(SLEEP_STAGES) })),
  workouts: z.array(
    z.object({
      ...recorded,
      activity: z.string(),
      category: z.enum(WORKOUT_CATEGORIES),
      activeMinutes: z.optional(amount),
      zoneMinutes: z.optional(z.array(amount).check(z.length(5))),
    }),
  ),
});

/** Packs the records afresh, so that scoring can trust them as it does any others. */
export function checkPack(stored: StoredPack): StoredPack & { reach: number } {
  header.parse(JSON.parse(stored.header));
  const [pack, ...others] = packRecords(unpack([decodePack(stored)]));
  if (pack?.utcDay !== stored.utcDay || others.length > 0) throw new Error('Not one day');
  return { ...encodePack(pack), reach: pack.reach };
}
