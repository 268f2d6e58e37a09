import type { DayScore, Night } from '@recovery/core';
import { capitalise, formatNumber, plural } from '@recovery/core/format';

export type Figure = 'recovery' | 'sleep';

function nightReasons(before: Night | null, after: Night | null): string[] {
  if (!after) return before ? [`the night from ${before.source} was removed`] : [];
  if (!before) return [`${after.source} added the night`];
  if (before.source !== after.source) {
    return [`the night now comes from ${after.source}, not ${before.source}`];
  }
  const added = after.asleep - before.asleep;
  const minutes = plural(Math.abs(added), 'minute');
  return added === 0 ? [] : [`${after.source} ${added > 0 ? 'added' : 'removed'} ${minutes}`];
}

const readings = [
  { input: 'hrv', name: 'HRV', unit: 'ms' },
  { input: 'rhr', name: 'resting heart rate', unit: 'bpm' },
] as const;

function readingReasons(before: DayScore, after: DayScore, decimals: number): string[] {
  return readings.flatMap(({ input, name, unit }) => {
    const [old, current] = [before.inputs[input], after.inputs[input]];
    if (!current) return old ? `${name} was removed` : [];
    if (!old) return current.source ? `${current.source} added ${name}` : `${name} arrived`;
    const [from, to] = [old, current].map(({ today }) => formatNumber(today, decimals));
    return from === to ? [] : `${name} went from ${from} to ${to} ${unit}`;
  });
}

function recoveryReasons(before: DayScore, after: DayScore): string[] {
  const loadMoved = before.inputs.load?.today !== after.inputs.load?.today;
  const reasons = [
    ...nightReasons(before.sleep, after.sleep),
    ...readingReasons(before, after, 0),
    ...(loadMoved ? ['your load on the days before changed'] : []),
  ];
  // A fraction of a unit is only worth naming when nothing else moved.
  return reasons.length > 0 ? reasons : readingReasons(before, after, 2);
}

/** Why a figure differs between two scorings of one day. */
export function changeReason(figure: Figure, before: DayScore, after?: DayScore): string {
  if (!after) return 'The records of this day were removed';
  if (JSON.stringify(before.correction) !== JSON.stringify(after.correction)) {
    return after.correction ? 'You corrected this night' : 'You undid your correction';
  }
  const reasons =
    figure === 'sleep' ? nightReasons(before.sleep, after.sleep) : recoveryReasons(before, after);
  if (reasons.length === 0) return 'Changes to earlier days moved your usual';
  const sentence = reasons.join('; ');
  // A source such as "iPhone" keeps its own spelling.
  return /^(the|resting|your) /.test(sentence) ? capitalise(sentence) : sentence;
}
