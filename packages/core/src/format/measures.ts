import type { Comparison } from '../model/day-score';
import { formatNumber, formatSigned } from './numbers';
import { formatDuration } from './times';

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

/** "+14 points". */
export const pointsText = (points: number) =>
  `${formatSigned(points)} ${Math.abs(points) === 1 ? 'point' : 'points'}`;
