import type { DailyAggregates } from '@recovery/contract';
import { recoveryBand, USUAL_RECOVERY } from '@recovery/core';
import { formatList, plural, withUnit } from '@recovery/core/format';
import { type Draft, paragraph, plainly } from '../answerer';
import type { Days } from './days';
import { metrics } from './metrics';
import { againstUsual, cite } from './reading';

type Recovery = NonNullable<DailyAggregates['recovery']>;

const INPUTS = ['hrv', 'rhr', 'sleep', 'load'] as const;

export function recoverySentence(days: Days, date: string, { value, calibrating }: Recovery) {
  const opening = `Your recovery ${days.when(date)} ${days.is(date)} ${value}`;
  return calibrating
    ? `${opening}. It is still calibrating, so treat it as a rough guide.`
    : `${opening}, which is ${recoveryBand(value)}.`;
}

function partSentence(day: DailyAggregates, { input, points }: Recovery['parts'][number]) {
  if (input === 'limit') return `The score stops at ${points < 0 ? 100 : 0}.`;
  const [metric, reading] = [metrics[input], day[input]];
  if (!reading) return undefined;
  const size = plural(Math.abs(points), 'point');
  const effect =
    points === 0 ? 'changed nothing' : points > 0 ? `added ${size}` : `took ${size} off`;
  return `• ${metric.title} ${effect}: ${withUnit(metric, reading.value)}${againstUsual(day, input)}.`;
}

/** The score and the parts that it was made from, the largest first. */
export function explainRecovery(days: Days, day: DailyAggregates): Draft {
  const { recovery, date } = day;
  if (!recovery) {
    return plainly(
      `There is no recovery score ${days.when(date)}. It needs HRV, resting heart rate or a night of sleep.`,
    );
  }
  const weight = ({ input, points }: Recovery['parts'][number]) =>
    input === 'limit' ? -1 : Math.abs(points);
  const parts = [...recovery.parts].sort((a, b) => weight(b) - weight(a));
  const missing = INPUTS.filter((input) => !day[input]).map((input) => metrics[input].name);
  return {
    paragraphs: [
      paragraph(
        recoverySentence(days, date, recovery),
        `Starting from ${USUAL_RECOVERY} for a usual day:`,
      ),
      parts.flatMap((part) => partSentence(day, part) ?? []).join('\n'),
      paragraph(missing.length > 0 && `It was scored without ${formatList(missing, 'or')}.`),
    ],
    used: cite(days, day, 'recovery', ...INPUTS),
  };
}
