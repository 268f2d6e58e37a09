import { CALIBRATION_DAYS, recoveryBand, type DayScore, type RecoveryBand } from '@recovery/core';
import { capitalise, formatList } from '@/components/format';
import type { ColorRole } from '@/theme';
import { measures, recoveryInputs } from '../input-words';

export const bands: Record<RecoveryBand, { word: string; verdict: string; color: ColorRole }> = {
  high: { word: 'High', verdict: 'Ready for more', color: 'recoveryHigh' },
  moderate: { word: 'Moderate', verdict: 'Fit for a steady day', color: 'recoveryModerate' },
  low: { word: 'Low', verdict: 'Take it easy', color: 'recoveryLow' },
};

export const calibratingLabel = (days: number) => `Calibrating ${days}/${CALIBRATION_DAYS} days`;

export function recoveryVerdict({ recovery, calibrating }: DayScore): string {
  if (recovery === null) return 'No recovery score';
  return calibrating ? 'Learning your usual' : bands[recoveryBand(recovery)].verdict;
}

/** Smaller parts than this are not worth a mention. */
const notablePoints = 4;

/** The one or two inputs that moved the score most, in the direction that it went. */
function mainReason({ recoveryParts, inputs }: DayScore): string {
  const phrases = recoveryParts
    .filter(({ points }) => Math.abs(points) >= notablePoints)
    .sort((a, b) => Math.abs(b.points) - Math.abs(a.points))
    .flatMap(({ input, points }) => {
      if (input === 'limit' || !inputs[input]) return [];
      const { z, status } = inputs[input];
      const side = `${status === 'usual' ? 'a little ' : ''}${z > 0 ? 'above' : 'below'}`;
      return [{ text: `${measures[input].name} is ${side}`, helps: points > 0 }];
    });
  const [first, second] = phrases;
  if (!first) return 'Everything measured is close to your usual.';
  const rest = second ? `, ${second.helps === first.helps ? 'and' : 'but'} ${second.text}` : '';
  return `${capitalise(first.text)} your usual${rest}.`;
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
