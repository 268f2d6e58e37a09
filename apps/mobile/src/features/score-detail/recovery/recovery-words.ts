import { CALIBRATION_DAYS, recoveryBand, type DayScore, type RecoveryBand } from '@recovery/core';
import { formatList } from '@/components/format';

import { measures, recoveryInputs } from '../input-words';

export const bands = {
  high: { word: 'High', verdict: 'Ready for more', color: 'recoveryHigh', ring: 'ringHigh' },
  moderate: {
    word: 'Moderate',
    verdict: 'Keep it steady',
    color: 'recoveryModerate',
    ring: 'ringModerate',
  },
  low: { word: 'Low', verdict: 'Take it easy', color: 'recoveryLow', ring: 'ringLow' },
} as const satisfies Record<RecoveryBand, object>;

export const calibratingLabel = (days: number) => `Calibrating ${days}/${CALIBRATION_DAYS} days`;

export function recoveryVerdict({ recovery, calibrating }: DayScore): string {
  if (recovery === null) return 'No recovery score';
  return calibrating ? 'Learning your usual' : bands[recoveryBand(recovery)].verdict;
}

/** Smaller parts than this are not worth a mention. */
const notablePoints = 4;

const differences = {
  hrv: { above: 'higher HRV', below: 'lower HRV' },
  rhr: { above: 'a higher resting heart rate', below: 'a lower resting heart rate' },
  sleep: { above: 'longer sleep', below: 'shorter sleep' },
  load: { above: 'harder recent days', below: 'easier recent days' },
};

/** The one or two inputs that moved the score most. */
function mainReason({ recoveryParts, inputs }: DayScore): string {
  const [first, second] = recoveryParts
    .filter(({ points }) => Math.abs(points) >= notablePoints)
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points))
    .flatMap(({ input, points }) => {
      if (input === 'limit' || !inputs[input]) return [];
      return {
        text: differences[input][inputs[input].z > 0 ? 'above' : 'below'],
        lifts: points > 0,
      };
    });
  if (!first) return 'Everything measured is close to your usual.';
  const opening = `${first.lifts ? 'Lifted' : 'Held back'} by ${first.text}`;
  if (!second) return `${opening} than usual.`;
  return `${opening}${second.lifts === first.lifts ? ' and' : ', despite'} ${second.text}.`;
}

/** Why the score is what it is, and what it had to do without. */
export function recoveryReason(score: DayScore): string {
  if (score.recovery === null)
    return 'It needs HRV, resting heart rate or a night of sleep, and this day has none.';
  const missing = recoveryInputs
    .filter((input) => !score.inputs[input])
    .map((input) => measures[input].name);
  const reason = score.calibrating
    ? 'Treat this score as a rough guide for now.'
    : mainReason(score);
  return missing.length > 0 ? `${reason} Scored without ${formatList(missing, 'or')}.` : reason;
}
