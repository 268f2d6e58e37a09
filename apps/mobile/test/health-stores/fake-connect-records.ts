import { groupBy, type HealthRecords, HOUR, MINUTE, type Sample, type Span } from '@recovery/core';
import type { RecordResult, RecordType } from 'react-native-health-connect';
import {
  ExerciseSegmentType,
  ExerciseType,
  SleepStageType,
} from 'react-native-health-connect/src/constants';

export type ConnectRecord = { [T in RecordType]: RecordResult<T> & { recordType: T } }[RecordType];

const PACKAGES: Record<string, string> = {
  Oura: 'com.ouraring.oura',
  'Google Fit': 'com.google.android.apps.fitness',
};
const STAGES = {
  awake: SleepStageType.AWAKE,
  asleep: SleepStageType.SLEEPING,
  light: SleepStageType.LIGHT,
  deep: SleepStageType.DEEP,
  rem: SleepStageType.REM,
};
const ACTIVITIES: Record<string, number> = {
  running: ExerciseType.RUNNING,
  walking: ExerciseType.WALKING,
  cycling: ExerciseType.BIKING,
  'strength training': ExerciseType.STRENGTH_TRAINING,
  yoga: ExerciseType.YOGA,
};

let nextId = 0;
const iso = (time: number) => new Date(time).toISOString();
const interval = ({ start, end }: Span) => ({ startTime: iso(start), endTime: iso(end) });
export const metadataOf = (source: string) => ({
  id: `id-${nextId++}`,
  dataOrigin: PACKAGES[source] ?? source,
});

function sampleRecord({ type, value, ...rest }: Sample, all: Sample[]): ConnectRecord | [] {
  const metadata = metadataOf(rest.source);
  const at = { time: iso(rest.start), metadata };
  switch (type) {
    case 'hrv':
      return { recordType: 'HeartRateVariabilityRmssd', ...at, heartRateVariabilityMillis: value };
    case 'rhr':
      return { recordType: 'RestingHeartRate', ...at, beatsPerMinute: value };
    case 'resp':
      return { recordType: 'RespiratoryRate', ...at, rate: value };
    case 'spo2':
      return { recordType: 'OxygenSaturation', ...at, percentage: value };
    case 'steps':
      return { recordType: 'Steps', ...interval(rest), metadata, count: value };
    case 'cycle':
      return { recordType: 'MenstruationFlow', ...at, flow: value % 4 };
    case 'glucose': {
      const level = { inMilligramsPerDeciliter: value, inMillimolesPerLiter: value / 18 };
      const unknown = { specimenSource: 0, mealType: 0, relationToMeal: 0 };
      return { recordType: 'BloodGlucose', ...at, level, ...unknown };
    }
    case 'bp_sys': {
      const pair = all.find((other) => other.type === 'bp_dia' && other.start === rest.start)!;
      const systolic = { inMillimetersOfMercury: value };
      const diastolic = { inMillimetersOfMercury: pair.value };
      const unknown = { bodyPosition: 0, measurementLocation: 0 };
      return { recordType: 'BloodPressure', ...at, systolic, diastolic, ...unknown };
    }
    default:
      return [];
  }
}

/** Series of five hours, so that most days' first readings sit in a record from the day before. */
function heartRateRecords(samples: Sample[]): ConnectRecord[] {
  const beats = samples.filter(({ type }) => type === 'hr').sort((a, b) => a.start - b.start);
  const groups = groupBy(beats, ({ start, source }) => source + Math.floor(start / (5 * HOUR)));
  return [...groups.values()].map((series) => ({
    recordType: 'HeartRate',
    ...interval({ start: series[0]!.start, end: series.at(-1)!.start + 1 }),
    metadata: metadataOf(series[0]!.source),
    samples: series.map(({ start, value }) => ({ time: iso(start), beatsPerMinute: value })),
  }));
}

/** A source's records that follow on from each other make one session. */
function sleepSessions(sleep: HealthRecords['sleep']): ConnectRecord[] {
  const sessions: (typeof sleep)[] = [];
  for (const part of [...sleep].sort((a, b) => a.start - b.start)) {
    const open = sessions.find((parts) =>
      parts.some(({ source, end }) => source === part.source && end >= part.start),
    );
    if (open) open.push(part);
    else sessions.push([part]);
  }
  return sessions.map((parts) => ({
    recordType: 'SleepSession',
    ...interval({ start: parts[0]!.start, end: Math.max(...parts.map(({ end }) => end)) }),
    metadata: metadataOf(parts[0]!.source),
    stages: parts.flatMap((part) =>
      part.stage === 'inBed' ? [] : { ...interval(part), stage: STAGES[part.stage] },
    ),
  }));
}

function exerciseSession(workout: HealthRecords['workouts'][number]): ConnectRecord {
  const { start, end, activeMinutes = Infinity } = workout;
  const pause = { start: start + activeMinutes * MINUTE, end };
  const segmentType = ExerciseSegmentType.PAUSE;
  return {
    recordType: 'ExerciseSession',
    ...interval(workout),
    metadata: metadataOf(workout.source),
    exerciseType: ACTIVITIES[workout.activity] ?? ExerciseType.OTHER_WORKOUT,
    segments: pause.start < end ? [{ ...interval(pause), segmentType, repetitions: 0 }] : [],
  };
}

/** Our records as an Android app would have written them. */
export function connectRecords({
  samples = [],
  sleep = [],
  workouts = [],
}: Partial<HealthRecords>) {
  return [
    ...samples.flatMap((sample) => sampleRecord(sample, samples)),
    ...heartRateRecords(samples),
    ...sleepSessions(sleep),
    ...workouts.map(exerciseSession),
  ];
}
