import {
  CALIBRATION_DAYS,
  type Comparison,
  type DayScore,
  type RecoveryInput,
} from '@recovery/core';
import { formatDuration, formatNumber, formatSigned, plural } from '@/components/format';

/** How an input is named and how its values are written. */
export interface Measure {
  title: string;
  /** As it reads in the middle of a sentence. */
  name: string;
  unit?: string;
  /** A value as shown. Differences are taken between these, so that the figures agree. */
  shown: (value: number) => number;
  format: (value: number) => string;
}

const toTenth = (value: number) => Math.round(value * 10) / 10;
const tenths = { shown: toTenth, format: (value: number) => formatNumber(value, 1) };
const whole = { shown: Math.round, format: (value: number) => formatNumber(value) };

export const measures = {
  hrv: { title: 'HRV', name: 'HRV', unit: 'ms', ...tenths },
  rhr: { title: 'Resting heart rate', name: 'resting heart rate', unit: 'bpm', ...tenths },
  sleep: { title: 'Sleep', name: 'sleep', shown: Math.round, format: formatDuration },
  load: { title: 'Recent load', name: 'recent load', ...whole },
  dayLoad: { title: 'Load', name: 'load', ...whole },
  workouts: { title: 'Workout load', name: 'workout load', ...whole },
  activity: { title: 'Activity load', name: 'activity load', ...whole },
  calmHr: { title: 'Calm heart rate', name: 'calm heart rate', unit: 'bpm', ...whole },
  calmHrv: { title: 'Calm HRV', name: 'calm HRV', unit: 'ms', ...whole },
  resp: { title: 'Breathing rate', name: 'breathing rate', unit: '/min', ...tenths },
  spo2: { title: 'Blood oxygen', name: 'blood oxygen', unit: '%', ...tenths },
  daytimeHr: { title: 'Daytime heart rate', name: 'daytime heart rate', unit: 'bpm', ...whole },
  recovery: { title: 'Recovery', name: 'recovery', ...whole },
  strain: { title: 'Strain', name: 'strain', ...whole },
  steps: { title: 'Steps', name: 'steps', ...whole },
} satisfies Record<string, Measure>;

export const recoveryInputs: readonly RecoveryInput[] = ['hrv', 'rhr', 'sleep', 'load'];

export const withUnit = ({ format, unit }: Measure, value: number) =>
  unit ? `${format(value)} ${unit}` : format(value);

export function deviationOf(
  measure: Measure,
  { today, usual }: Pick<Comparison, 'today' | 'usual'>,
) {
  const difference = toTenth(measure.shown(today) - measure.shown(usual));
  const size = Math.abs(difference);
  const sign = difference > 0 ? '+' : difference < 0 ? '−' : '';
  return { difference, size, text: sign + measure.format(size) };
}

export const statusWords = { usual: 'Usual', above: 'Above usual', below: 'Below usual' } as const;

const windowWords: Record<Comparison['window'], string> = {
  overnight: 'overnight',
  allDay: 'over the 24 hours to this morning',
  reported: 'its own daily figure',
  previousDay: 'its figure for the day before, as it rewrites the current one all day',
  measured: 'time asleep',
  estimated: 'estimated from time in bed',
  lastThreeDays: 'The average load of the three days before',
  calmMinutes: 'The average of your calm waking minutes',
};

/** Where an input or a vital came from and what its baseline rests on. */
export function inputNotes(
  score: DayScore,
  input: keyof typeof measures,
  comparison: Comparison,
): string[] {
  const { window, method, validDays, floored, mad } = comparison;
  const source = comparison.source ?? (input === 'sleep' ? score.sleep?.source : undefined);
  const origin =
    input === 'rhr' && window === 'overnight'
      ? 'Estimated from the lowest quarter of your overnight heart rate'
      : [source, method?.toUpperCase(), windowWords[window]].filter(Boolean).join(' · ');
  const days = plural(validDays, input === 'sleep' ? 'night' : 'day');
  const early = validDays < CALIBRATION_DAYS ? ' so far' : '';
  const notes = [`${origin}. Usual is the median of ${days}${early}.`];
  if (floored) notes.push(floorNote(measures[input], mad));
  return notes;
}

export const floorNote = (measure: Measure, mad: number) =>
  `Your values barely vary, so a floor of ${withUnit(measure, mad)} is used to keep small changes small.`;

/** "+14 points". */
export const pointsText = (points: number) =>
  `${formatSigned(points)} ${Math.abs(points) === 1 ? 'point' : 'points'}`;
