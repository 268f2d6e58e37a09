import { type CurvePoint, HOUR, levelAt, reserveExtremes } from '@recovery/core';
import { capitalise, formatList } from '@recovery/core/format';
import type { ReserveView } from '../use-reserve-view';
import { dayClock } from '../words';
import type { Period } from './periods';

export interface DayTrace {
  view: ReserveView;
  periods: readonly Period[];
  ahead?: readonly CurvePoint[];
}

/** Outside the shaded periods, only heart rate shows that the member was awake. */
function stateAt({ score, until, isOver }: ReserveView, time: number): string {
  if (time === until) return isOver ? 'close' : 'latest';
  const hour = score.hours[Math.floor((time - score.start) / HOUR)];
  return hour?.hr ? 'awake' : 'no reading';
}

/** What the chart shows at an instant. There is no level past the end of the projection. */
export function readout({ view, periods, ahead }: DayTrace, time: number) {
  const isAhead = time > view.until;
  const projected = ahead && time <= ahead[ahead.length - 1]!.time ? levelAt(ahead, time) : null;
  const level = isAhead ? projected : levelAt(view.curve, time);
  const period = periods.find(({ start, end }) => start <= time && time < end);

  const figure = level === null ? 'still to come' : `${isAhead ? 'about ' : ''}${level}`;
  const facts = [
    isAhead ? 'later today' : (period?.label ?? stateAt(view, time)),
    ...(view.usual ? [`usually ${levelAt(view.usual, time)} at this time`] : []),
  ];
  const title = `${dayClock(view, time)} · ${figure}`;
  return { level, title, detail: capitalise(facts.join(' · ')) };
}

/** The chart in words. */
export function daySummary({ view, periods }: DayTrace): string {
  const { score, isOver } = view;
  const { high, low } = reserveExtremes(score);
  const at = (time: number) => dayClock(view, time);
  const shaded = periods.map(({ label, start, end }) => `${label} ${at(start)} to ${at(end)}`);
  return [
    `The reserve opened at ${score.reserveOpen}, was highest at ${high.level} at ${at(high.time)} and lowest at ${low.level} at ${at(low.time)}, and ${isOver ? 'closed at' : 'is now'} ${score.reserve}.`,
    ...(shaded.length > 0 ? [`${formatList(shaded)}.`] : []),
  ].join(' ');
}
