import { eventStart, type ReserveEvent, type StatementRow, USUAL_STRESS } from '@recovery/core';
import { capitalise, formatDate, formatDuration, formatNumber } from '@/components/format';
import type { ReserveView } from '../use-reserve-view';
import { dayClock } from '../words';

/** A row's words, and the screen with the night, workout or hour behind it. */
export interface Reason {
  title: string;
  why: string;
  href: string;
}

function against(what: string, value: number, usual: number): string {
  const difference = Math.round(value - usual);
  if (difference === 0) return `${what} at your usual`;
  return `${what} ${Math.abs(difference)} ${difference > 0 ? 'above' : 'below'} your usual`;
}

function stressReason({ score }: ReserveView, index: number): string {
  const { hr, hrv, stress } = score.hours[index]!;
  const usual = score.stressBaseline;
  if (hr === null) return 'Too little calm heart rate, so counted as a usual hour';
  if (stress === null || !usual.hr)
    return 'Your usual is not known yet, so counted as a usual hour';
  const facts = [against('Heart rate', hr, usual.hr.usual)];
  if (hrv !== null && usual.hrv) facts.push(against('HRV', hrv, usual.hrv.usual));
  return `${facts.join(', ')}: stress ${stress}`;
}

export function eventReason(view: ReserveView, event: ReserveEvent): Reason {
  const { score } = view;
  const { cause, index, time } = event;
  const on = `date=${score.date}`;
  const span = `${dayClock(view, eventStart(score, event))}–${dayClock(view, time)}`;
  const ofUsualDay = (load: number) =>
    `load ${formatNumber(load, load < 10 ? 1 : 0)}, against ${formatNumber(score.usualLoad)} in your usual day`;

  switch (cause) {
    case 'night': {
      const { asleep, kind } = score.sleep!;
      const slept = `${formatDuration(asleep)} ${kind === 'measured' ? 'asleep' : 'in bed'}`;
      const why = `${slept}, against your usual ${formatDuration(score.usualSleepMin!)}`;
      return { title: 'Night’s sleep', why, href: `/sleep?${on}` };
    }
    case 'nap': {
      const why = `${formatDuration(score.naps[index]!.asleep)} asleep, ${span}`;
      return { title: 'Nap', why, href: `/sleep?${on}` };
    }
    case 'recovery': {
      const room = 100 - (event.level - event.delta);
      const why = `A recovery of ${score.recovery}, with ${room} left to fill`;
      return { title: 'Recovery', why, href: `/score/recovery?${on}` };
    }
    case 'workout': {
      const { id, activity, minutes, load } = score.workouts[index]!;
      const why = `${formatDuration(minutes)}, ${ofUsualDay(load)}`;
      return { title: capitalise(activity), why, href: `/workout/${id}?${on}` };
    }
    case 'activity': {
      const why = capitalise(ofUsualDay(score.hours[index]!.activity));
      return { title: `Activity, ${span}`, why, href: `/score/strain?${on}` };
    }
    case 'stress': {
      const isRaised = (score.hours[index]!.stress ?? 0) > USUAL_STRESS;
      const title = `${isRaised ? 'Stress' : 'Awake'}, ${span}`;
      return { title, why: stressReason(view, index), href: `/score/stress?${on}&hour=${index}` };
    }
  }
}

export function runReason(view: ReserveView, { events }: StatementRow): Omit<Reason, 'href'> {
  const last = events[events.length - 1]!;
  const span = `${dayClock(view, eventStart(view.score, events[0]))}–${dayClock(view, last.time)}`;
  const causes = events.some(({ cause }) => cause === 'activity')
    ? 'being awake and moving about'
    : 'being awake';
  const estimated = events.filter((event) => event.estimated).length;
  const some = estimated > 0 && estimated < events.length ? `, ${estimated} of them estimated` : '';
  return {
    title: `Ordinary hours, ${span}`,
    why: `${events.length} small drains from ${causes}${some}`,
  };
}

export function openingReason({ score, days }: ReserveView): string {
  if (score.reserveRestarted)
    return 'Neither of the two days before has a night, so it starts at 50';
  const previous = days.filter((day) => day.date < score.date && day.reserve !== null).at(-1);
  return `Carried over from ${previous ? formatDate(previous.date, 'EEEE') : 'the last day'}’s close`;
}
