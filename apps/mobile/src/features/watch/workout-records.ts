import {
  Calendar,
  type HealthRecords,
  heartRateByMinute,
  maxHeartRateFor,
  type Member,
  MINUTE,
  packRecords,
  type Sample,
  type WorkoutRecord,
  zoneOf,
} from '@recovery/core';
import { healthKitActivity } from '@recovery/imports/activities';
import { APPLE_WATCH } from '@recovery/imports/apple';
import type { WorkoutMessage } from './messages';

export type WatchRecords = Pick<HealthRecords, 'workouts' | 'samples'>;

/** The sensor takes a moment to find a pulse. */
const UNMEASURED_MINUTES_ALLOWED = 1;

function heartRateSamples({ start, end, heartRate }: WorkoutMessage): Sample[] {
  const firstMinute = Math.floor(start / MINUTE) * MINUTE;
  return heartRate.flatMap((value, minute) => {
    const time = Math.max(start, firstMinute + minute * MINUTE);
    if (value === 0 || time > end) return [];
    return { type: 'hr', value, start: time, end: time, source: APPLE_WATCH };
  });
}

/**
 * A workout and its heart rate as records. With gaps in the heart rate it gets no zone minutes of
 * its own, so that scoring estimates the gaps and says so.
 */
export function workoutRecords(message: WorkoutMessage, member: Member): WatchRecords {
  const { start, end, healthKitType } = message;
  const workout: WorkoutRecord = {
    ...healthKitActivity(healthKitType),
    start,
    end,
    source: APPLE_WATCH,
  };
  const samples = heartRateSamples(message);
  const records = { workouts: [workout], samples };
  if (samples.length === 0) return records;

  const minutes = heartRateByMinute(packRecords(records), workout, end);
  const measured = minutes.filter((bpm) => bpm !== null);
  if (minutes.length - measured.length > UNMEASURED_MINUTES_ALLOWED) return records;

  const maxHeartRate = maxHeartRateFor(member, new Calendar(member.offsets).dayOf(start));
  const zones = measured.map((bpm) => zoneOf(bpm, maxHeartRate));
  const zoneMinutes = [1, 2, 3, 4, 5].map((zone) => zones.filter((each) => each === zone).length);
  return { workouts: [{ ...workout, zoneMinutes }], samples };
}
