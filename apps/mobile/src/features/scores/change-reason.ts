import type { Comparison, DayScore, Night } from '@recovery/core';
import { capitalise, formatNumber, plural } from '@/components/format/numbers';

export type Figure = 'recovery' | 'sleep';

function nightReason(before: Night | null, after: Night | null): string | null {
  if (!after) return before && `the night from ${before.source} was removed`;
  if (!before) return `${after.source} added the night`;
  if (before.source !== after.source) {
    return `the night now comes from ${after.source}, not ${before.source}`;
  }
  const added = after.asleep - before.asleep;
  if (added === 0) return null;
  return `${after.source} ${added > 0 ? 'added' : 'removed'} ${plural(Math.abs(added), 'minute')}`;
}

function readingReason(
  name: string,
  unit: string,
  before: Comparison | null,
  after: Comparison | null,
): string | null {
  if (!after) return before && `${name} was removed`;
  if (!before) return after.source ? `${after.source} added ${name}` : `${name} arrived`;
  const [from, to] = [formatNumber(before.today, 1), formatNumber(after.today, 1)];
  return from === to ? null : `${name} went from ${from} to ${to} ${unit}`;
}

function inputReasons({ inputs: before }: DayScore, { inputs: after }: DayScore) {
  return [
    readingReason('HRV', 'ms', before.hrv, after.hrv),
    readingReason('resting heart rate', 'bpm', before.rhr, after.rhr),
    before.load?.today === after.load?.today ? null : 'your load on the days before changed',
  ];
}

/** Why a figure differs between two scorings of one day. */
export function changeReason(figure: Figure, before: DayScore, after?: DayScore): string {
  if (!after) return 'The records of this day were removed';
  if (JSON.stringify(before.correction) !== JSON.stringify(after.correction)) {
    return after.correction ? 'You corrected this night' : 'You undid your correction';
  }
  const reasons = [
    nightReason(before.sleep, after.sleep),
    ...(figure === 'recovery' ? inputReasons(before, after) : []),
  ].filter((reason) => reason !== null);
  if (reasons.length === 0) return 'Changes to earlier days moved your usual';
  const sentence = reasons.join('; ');
  // A source such as "iPhone" keeps its own spelling.
  return /^(the|resting|your) /.test(sentence) ? capitalise(sentence) : sentence;
}
