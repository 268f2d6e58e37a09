import { BASELINE_DAYS, type DayScore } from '@recovery/core';
import { formatDuration, formatPercent, plural } from '@recovery/core/format';
import type { ScoringStep } from '@/components/how-its-scored';

function debtSum({ debtNights, sleepDebtMin }: DayScore): string {
  const short = debtNights.map(({ shortfall }) => shortfall).filter((minutes) => minutes > 0);
  if (short.length === 0) return 'None of your nights was short.';
  const total = formatDuration(sleepDebtMin);
  if (short.length === 1) return `One night was ${total} short.`;
  return `${short.map(formatDuration).join(' + ')} = ${total}`;
}

export function scoringSteps(score: DayScore | null): ScoringStep[] {
  const night = score?.sleep;
  const usual = score?.usualSleepMin;
  const nights = score?.inputs.sleep?.validDays;
  const consistency = score?.bedtimeConsistency;
  return [
    {
      title: 'The night',
      text: "A night is the longest sleep that ends on that day, at any hour; other sleeps are naps. One device's record is used, and a complete one with stages comes first. Devices are never added together.",
      yours: night?.inBed ? `${formatDuration(night.asleep)} from ${night.source}` : undefined,
    },
    {
      title: 'Efficiency',
      text: 'Time asleep divided by the time from bedtime to wake. A night estimated from time in bed has none.',
      yours: night?.efficiency
        ? `${formatDuration(night.asleep)} ÷ ${formatDuration(night.inBed)} = ${formatPercent(night.efficiency)}`
        : undefined,
    },
    {
      title: 'Your usual',
      text: `The middle value of your last ${BASELINE_DAYS} days, this one included. It describes you and is not a goal. Measured nights and nights estimated from time in bed each have their own. A stage's usual range holds about two of your nights in three.`,
      yours: usual
        ? `${formatDuration(usual)} asleep${nights ? `, from ${plural(nights, 'night')}` : ''}`
        : undefined,
    },
    {
      title: 'Seven-night debt',
      text: "Each night's shortfall against your usual, added up over seven days. A long night repays nothing and a missing night adds nothing. Naps leave the debt as it is; the figure beside it takes each day's naps off that day's shortfall.",
      yours: score ? debtSum(score) : undefined,
    },
    {
      title: 'The days ahead',
      text: "The same sum for each of the next seven days, with every night as long as your usual. Tonight's bedtime is your usual wake time, less your usual sleep and your usual time awake in bed.",
    },
    {
      title: 'Bedtime consistency',
      text: 'It starts at 100 and loses a point for each 1.2 minutes that your last seven bedtimes vary (their standard deviation), on the clock where you slept. Half an hour scores 75, and two hours 0.',
      yours: typeof consistency === 'number' ? `${consistency} of 100` : undefined,
    },
  ];
}
