import {
  BASELINE_DAYS,
  CALIBRATION_DAYS,
  RECOVERY_BANDS,
  RECOVERY_WEIGHTS,
  USUAL_RECOVERY,
  recoveryBand,
  type DayScore,
  type RecoveryInput,
} from '@recovery/core';
import {
  formatNumber,
  formatSum,
  measures,
  plural,
  pointsText,
  withUnit,
} from '@recovery/core/format';
import type { ScoringStep } from '@/components/how-its-scored';
import { recoveryInputs } from '../input-words';
import { bands } from './recovery-words';

function inputStep(score: DayScore, input: RecoveryInput): ScoringStep {
  const measure = measures[input];
  const weight = RECOVERY_WEIGHTS[input];
  const [good, bad] = weight > 0 ? ['above', 'below'] : ['below', 'above'];
  const text = `Each swing ${good} your usual adds ${Math.abs(weight)} points, and each swing ${bad} takes as many away.`;
  const comparison = score.inputs[input];
  const part = score.recoveryParts.find((each) => each.input === input);
  if (!comparison || !part)
    return { title: measure.title, text, yours: 'Not part of this day’s score.' };

  const { today, usual, spread, z } = comparison;
  const say = (value: number) => withUnit(measure, value);
  const swings = `${formatNumber(Math.abs(z), 2)} swings of ${say(spread)}`;
  return {
    title: measure.title,
    text,
    yours: `${say(today)} against your usual ${say(usual)}${z === 0 ? '' : ` is ${swings}`}: ${pointsText(part.points)}.`,
  };
}

function totalStep({
  recovery,
  recoveryParts,
  strainTargetLow,
  strainTargetHigh,
}: DayScore): ScoringStep {
  const { high, moderate } = RECOVERY_BANDS;
  const terms = recoveryParts.map(({ points }) => points);
  return {
    title: 'The total',
    text: `The points are rounded, added to ${USUAL_RECOVERY} and kept between 0 and 100. From ${high.from} recovery is high, from ${moderate.from} it is moderate, and below that it is low. The band sets your strain target.`,
    yours:
      recovery === null
        ? undefined
        : `${formatSum(USUAL_RECOVERY, terms, recovery)}. ${bands[recoveryBand(recovery)].word}, so your target is ${strainTargetLow}–${strainTargetHigh}.`,
  };
}

export function recoverySteps(score: DayScore): ScoringStep[] {
  return [
    {
      title: 'Your usual',
      text: `Each input is compared with its median over your last ${BASELINE_DAYS} days, never with other people. The distance is counted in swings: a swing is how much that input typically varies for you. A baseline needs ${CALIBRATION_DAYS} days, and different devices are never mixed.`,
      yours:
        score.recovery === null
          ? undefined
          : `Your baseline has ${plural(score.validDays, 'day')}.`,
    },
    ...recoveryInputs.map((input) => inputStep(score, input)),
    totalStep(score),
  ];
}
