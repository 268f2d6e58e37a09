import {
  CALIBRATING_LOAD_PER_POINT,
  CALIBRATION_DAYS,
  HISTORY_DAYS,
  RECOVERY_BANDS,
  zoneFloor,
  type DayScore,
} from '@recovery/core';
import { formatNumber, plural } from '@recovery/core/format';
import type { ScoringStep } from '@/components/how-its-scored';

/** Where the day's load stands, which is what its strain says. */
export function strainMeaning(
  { load, historyDays, strainCalibrating }: DayScore,
  history: readonly number[],
): string {
  const amount = `a load of ${formatNumber(load)}`;
  if (strainCalibrating) {
    return `From ${amount}, on a fixed scale until you have ${CALIBRATION_DAYS} earlier days to compare with. You have ${historyDays || 'none yet'}.`;
  }
  const lighter = history.filter((each) => each < load).length;
  const days = `your last ${plural(historyDays, 'recorded day')}`;
  return `${lighter === 0 ? `As light as any of ${days}` : `Harder than ${lighter} of ${days}`}, with ${amount}.`;
}

export function strainSteps(score: DayScore, history: readonly number[]): ScoringStep[] {
  const { maxHeartRate, workoutLoad, activityLoad, load, recovery } = score;
  const floors = [1, 2, 3, 4, 5].map((zone) => zoneFloor(zone, maxHeartRate));
  const targets = Object.entries(RECOVERY_BANDS).map(
    ([band, { targetLow, targetHigh }]) => `${targetLow}–${targetHigh} when it is ${band}`,
  );
  const target = `${score.strainTargetLow}–${score.strainTargetHigh}`;
  return [
    {
      title: 'Your zones',
      text: 'Zones 1 to 5 start at 50, 60, 70, 80 and 90% of your maximum heart rate. It is estimated from your age unless you set it in Settings.',
      yours: `With a maximum of ${maxHeartRate}, they start at ${floors.join(', ')} bpm.`,
    },
    {
      title: 'Load',
      text: 'Each minute of a workout counts 1 to 5 by its zone. Outside workouts the same goes for minutes well above your resting heart rate, but zone 1 counts a quarter.',
      yours: `Workouts ${formatNumber(workoutLoad)} + activity ${formatNumber(activityLoad)} = ${formatNumber(load)}.`,
    },
    {
      title: 'Strain',
      text: `Strain is the share of your last ${HISTORY_DAYS} days that were lighter than this one. Days without enough data are left out. For the first ${CALIBRATION_DAYS} days it is the load divided by ${CALIBRATING_LOAD_PER_POINT}.`,
      yours: `${strainMeaning(score, history)} That is a strain of ${score.strain}.`,
    },
    {
      title: 'The target',
      text: `Recovery sets it: ${targets.join(', ')}.`,
      yours:
        recovery === null
          ? `With no recovery score, ${target} is the default.`
          : `A recovery of ${recovery} gives ${target}.`,
    },
  ];
}
