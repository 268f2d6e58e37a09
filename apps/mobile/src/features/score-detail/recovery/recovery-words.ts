import { type DayScore, type RecoveryBand, recoveryBand } from '@recovery/core';

import { formatList, measures } from '@recovery/core/format';
import { isUnderWay } from '../detail-props';
import { recoveryInputs } from '../input-words';

export const bands = {
  high: {
    word: 'High',
    advice: 'Ready for more',
    state: 'Well recovered',
    color: 'recoveryHigh',
    ring: 'ringHigh',
  },
  moderate: {
    word: 'Moderate',
    advice: 'Keep it steady',
    state: 'Fairly recovered',
    color: 'recoveryModerate',
    ring: 'ringModerate',
  },
  low: {
    word: 'Low',
    advice: 'Take it easy',
    state: 'Still recovering',
    color: 'recoveryLow',
    ring: 'ringLow',
  },
} as const satisfies Record<RecoveryBand, object>;

/** Advice while the day is under way, and afterwards a description. */
export function recoveryVerdict(score: DayScore, now: number): string {
  const { recovery, calibrating } = score;
  if (recovery === null) return 'No recovery score';
  if (calibrating) return 'Learning your usual';
  return bands[recoveryBand(recovery)][isUnderWay(score, now) ? 'advice' : 'state'];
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
      const { z, status } = inputs[input];
      const text = differences[input][z > 0 ? 'above' : 'below'];
      return {
        text: status === 'usual' ? text.replace(/^(a )?/, '$1slightly ') : text,
        lifts: points > 0,
      };
    });
  if (!first) return 'Everything measured is close to your usual.';
  const opening = `${first.lifts ? 'Lifted' : 'Held back'} by ${first.text}`;
  if (!second) return `${opening}.`;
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
