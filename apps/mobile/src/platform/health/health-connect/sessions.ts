import { MINUTE, type SleepRecord, type SleepStage, sum, type WorkoutRecord } from '@recovery/core';
import { healthConnectActivity } from '@recovery/imports/activities';
import type { ExerciseSegmentType, RecordResult } from 'react-native-health-connect';
import type { Sourced } from '../health-source';
import { origin, spanOf, zoneOf } from './origin';

// 0 is unknown, 3 is out of bed, and 7 is awake in bed.
const STAGES: Record<number, SleepStage> = {
  1: 'awake',
  2: 'asleep',
  3: 'awake',
  4: 'light',
  5: 'deep',
  6: 'rem',
  7: 'awake',
};

const PAUSE: (typeof ExerciseSegmentType)['PAUSE'] = 39;

/** The session is time in bed, and only its stages say how much of that was sleep. */
export function sleepRecords(session: RecordResult<'SleepSession'>): Sourced<SleepRecord>[] {
  const whole = origin(session);
  const stages = (session.stages ?? []).flatMap((part) => {
    const stage = STAGES[part.stage];
    return stage ? [{ ...whole, ...spanOf(part), stage }] : [];
  });
  return [{ ...whole, ...zoneOf(session), stage: 'inBed' }, ...stages];
}

export function workoutRecords(session: RecordResult<'ExerciseSession'>): Sourced<WorkoutRecord>[] {
  const activity = healthConnectActivity(session.exerciseType);
  if (!activity) return [];
  const whole = origin(session);
  const pauses = (session.segments ?? []).filter(({ segmentType }) => segmentType === PAUSE);
  const paused = sum(pauses.map(spanOf).map(({ start, end }) => end - start));
  const activeMinutes = (whole.end - whole.start - paused) / MINUTE;
  return [{ ...whole, ...zoneOf(session), ...activity, ...(paused > 0 && { activeMinutes }) }];
}
