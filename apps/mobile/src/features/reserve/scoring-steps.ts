import { LEAST_USUAL_LOAD, RESERVE_RULES, reserveStatement, USUAL_STRESS } from '@recovery/core';
import { formatDuration, formatNumber, formatPercent, formatSigned } from '@recovery/core/format';
import type { ScoringStep } from '@/components/how-its-scored';
import { openingReason } from './statement/reasons';
import type { ReserveView } from './use-reserve-view';
import { yardstick } from './words';

const percent = (share: number) => formatPercent(share, 1);

export function scoringSteps(view: ReserveView): ScoringStep[] {
  const { score } = view;
  const { sleep, usualSleepMin, recovery, napMin } = score;
  const { totals } = reserveStatement(score);
  const rules = RESERVE_RULES;
  const night =
    sleep && usualSleepMin
      ? `${formatDuration(sleep.asleep)} against your usual ${formatDuration(usualSleepMin)}`
      : 'No night';
  const naps = napMin > 0 ? `, and ${formatDuration(napMin)} of naps` : '';
  return [
    {
      title: 'Opening level',
      text: `A day opens where the last one closed. After two days without a night that figure says little, so it restarts at ${rules.restartLevel}.`,
      yours: `${openingReason(view)}: ${score.reserveOpen}.`,
    },
    {
      title: 'Sleep',
      text: `A usual night fills ${percent(rules.usualNightShare)} of the room left up to 100, a long one at most ${percent(rules.greatestNightShare)}, and a short one much less. A nap adds a point for each ${1 / rules.napPerMinute} minutes, up to ${rules.greatestNap}.`,
      yours: `${night}${naps}: ${formatSigned(totals.sleep)}.`,
    },
    {
      title: 'Recovery',
      text: `Each point of recovery then fills ${percent(rules.recoveryShare)} of the room that is left.`,
      yours:
        recovery === null
          ? 'This day has no recovery.'
          : `${recovery} fills ${percent(recovery * rules.recoveryShare)}: ${formatSigned(totals.recovery)}.`,
    },
    {
      title: 'Strain',
      text: `The load of your average day drains ${rules.usualLoadDrain}, and other loads drain in proportion. Hard days lift that average above the usual load that Strain shows. A standard day stands in while strain calibrates, or if your average is under ${LEAST_USUAL_LOAD}.`,
      yours: `A load of ${formatNumber(score.load)} against ${yardstick(score)}: ${formatSigned(totals.strain)}.`,
    },
    {
      title: 'Stress',
      text: `Each waking hour outside workouts drains its stress divided by ${rules.stressPerPoint}, so a usual hour costs ${USUAL_STRESS / rules.stressPerPoint}. On a day with a night, an hour without a stress reading is estimated as a usual one.`,
      yours: `${score.stress === null ? 'No stress reading' : `An average stress of ${score.stress}`}: ${formatSigned(totals.stress)}.`,
    },
    {
      title: 'Running low',
      text: `Below ${rules.softFloor}, drains shrink as the level does. So the reserve never sticks at 0, and a hard day still reads lower than an easy one.`,
    },
    {
      title: 'The curve',
      text: 'The line passes through the level after each row, and spreads each change over the time that caused it. The dashed line is your median at that time over the 30 days before, and the grey band holds the middle half of those days.',
    },
  ];
}
