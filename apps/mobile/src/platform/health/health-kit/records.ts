import type {
  CategorySample,
  QuantitySample,
  WorkoutSample,
} from '@kingstinct/react-native-healthkit';
import {
  CYCLE_FLOWS,
  type Sample,
  type SampleKind,
  type SleepRecord,
  type SleepStage,
  type WorkoutRecord,
} from '@recovery/core';
import { healthKitActivity } from '@recovery/imports/activities';
import { APPLE_WATCH } from '@recovery/imports/apple';
import type { Sourced } from '../health-source';

type AnySample = Pick<QuantitySample, 'uuid' | 'startDate' | 'endDate' | 'sourceRevision'> & {
  metadata?: Record<string, unknown>;
};

// Both are indexed by HealthKit's value.
const STAGES: SleepStage[] = ['inBed', 'asleep', 'awake', 'light', 'deep', 'rem'];
const FLOWS = ['unspecified', 'unspecified', 'light', 'medium', 'heavy', 'none'] as const;

/** Another maker's app on the watch has a watch's product type too, but its own bundle id. */
function sourceOf({ sourceRevision: { source, productType } }: AnySample): string {
  const builtIn = source.bundleIdentifier.startsWith('com.apple.');
  return builtIn && productType?.startsWith('Watch') ? APPLE_WATCH : source.name;
}

function origin(sample: AnySample) {
  const zone = sample.metadata?.HKTimeZone;
  return {
    id: sample.uuid,
    start: sample.startDate.getTime(),
    end: sample.endDate.getTime(),
    source: sourceOf(sample),
    ...(typeof zone === 'string' && { zone }),
  };
}

export function quantityRecord(
  sample: AnySample & { quantity: number },
  { type, method }: Pick<SampleKind, 'type' | 'method'>,
): Sourced<Sample> {
  const record = origin(sample);
  return {
    ...record,
    type,
    // HealthKit's percent is a fraction of one. Scaling it in two steps leaves no float dust.
    value: type === 'spo2' ? Math.round(sample.quantity * 1e6) / 1e4 : sample.quantity,
    ...(method && { method }),
    ...(type === 'rhr' && record.source === APPLE_WATCH && { provisional: true }),
  };
}

type Category = AnySample & Pick<CategorySample, 'value'>;

export function cycleRecord(sample: Category): Sourced<Sample> {
  const value = CYCLE_FLOWS.indexOf(FLOWS[sample.value] ?? 'unspecified');
  return { ...origin(sample), type: 'cycle', value };
}

/** A stage that a later iOS adds is left out rather than guessed at. */
export function sleepRecords(sample: Category): Sourced<SleepRecord>[] {
  const stage = STAGES[sample.value];
  return stage ? [{ ...origin(sample), stage }] : [];
}

export function workoutRecord(
  workout: AnySample & Pick<WorkoutSample, 'workoutActivityType' | 'duration'>,
): Sourced<WorkoutRecord> {
  return {
    ...origin(workout),
    ...healthKitActivity(workout.workoutActivityType),
    activeMinutes: workout.duration.quantity / 60,
  };
}
