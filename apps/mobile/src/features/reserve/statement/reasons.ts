import {
  eventStart,
  mean,
  type ReserveEvent,
  type StatementRow,
  isStressful,
} from '@recovery/core';
import {
  aboveOrBelow,
  capitalise,
  clockChangeIn,
  formatDuration,
  formatNumber,
} from '@recovery/core/format';
import { formatDate } from '@/components/dates';
import { firstFreeInstant } from '../curve/periods';
import type { ReserveView } from '../use-reserve-view';
import { dayClock, yardstick } from '../words';

/** A row's words, and the screen with the night, workout or hour behind it. */
export interface Reason {
  title: string;
  clock: string;
  why: string;
  href: string;
}

function against(what: string, value: number, usual: number): string {
  const difference = Math.round(value - usual);
  if (difference === 0) return `${what} at your usual`;
  return `${what} ${aboveOrBelow(difference)} your usual`;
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

function spanOf(view: ReserveView, first: ReserveEvent, last = first): string {
  const start = eventStart(view.score, first);
  const isHourly = first.cause === 'stress' || first.cause === 'activity';
  const from = isHourly ? firstFreeInstant(view.score, start) : start;
  const change = clockChangeIn(view.calendar, { start: from, end: last.time });
  return `${dayClock(view, from)}–${dayClock(view, last.time)}${change ? `, ${change}` : ''}`;
}

export function eventReason(view: ReserveView, event: ReserveEvent): Reason {
  const { score } = view;
  const { cause, index, time } = event;
  const on = `date=${score.date}`;
  const clock = cause === 'recovery' ? dayClock(view, time) : spanOf(view, event);
  const ofADay = (load: number) =>
    `load ${formatNumber(load, load < 10 ? 1 : 0)}, against ${yardstick(score)}`;

  switch (cause) {
    case 'night': {
      const { asleep, kind } = score.sleep!;
      const slept = `${formatDuration(asleep)} ${kind === 'measured' ? 'asleep' : 'in bed'}`;
      const why = `${slept}, against your usual ${formatDuration(score.usualSleepMin!)}`;
      return { title: 'Sleep', clock, why, href: `/sleep?${on}` };
    }
    case 'nap': {
      const why = `${formatDuration(score.naps[index]!.asleep)} asleep`;
      return { title: 'Nap', clock, why, href: `/sleep?${on}` };
    }
    case 'recovery': {
      const room = 100 - (event.level - event.delta);
      const why = `A recovery of ${score.recovery}, with ${room} left to fill`;
      return { title: 'Recovery', clock, why, href: `/score/recovery?${on}` };
    }
    case 'workout': {
      const { id, activity, minutes, load } = score.workouts[index]!;
      const why = `${formatDuration(minutes)}, ${ofADay(load)}`;
      return { title: capitalise(activity), clock, why, href: `/workout/${id}?${on}` };
    }
    case 'activity': {
      const why = capitalise(ofADay(score.hours[index]!.activity));
      return { title: 'Activity', clock, why, href: `/score/strain?${on}` };
    }
    case 'stress': {
      const title = isStressful(score.hours[index]!) ? 'Stressful hour' : 'Ordinary hour';
      return {
        title,
        clock,
        why: stressReason(view, index),
        href: `/score/stress?${on}&hour=${index}`,
      };
    }
  }
}

export function runReason(view: ReserveView, row: StatementRow): Omit<Reason, 'href'> {
  const { events } = row;
  const { hours, stressBaseline } = view.score;
  const rates = events.flatMap(({ index }) => hours[index]!.hr ?? []);
  const estimated = events.filter((event) => event.estimated).length;
  const facts = [`${events.length} small drains`];
  if (estimated > 0 && estimated < events.length) facts.push(`${estimated} estimated`);
  if (rates.length > 0 && stressBaseline.hr) {
    facts.push(against('heart rate', mean(rates), stressBaseline.hr.usual));
  }
  const several = events.some(({ index }) => index !== events[0].index);
  const title = `${row.hours === 'stressful' ? 'Stressful' : 'Ordinary'} ${several ? 'hours' : 'hour'}`;
  return { title, clock: spanOf(view, events[0], events.at(-1)), why: facts.join(', ') };
}

export function openingReason({ score, days }: ReserveView): string {
  if (score.reserveRestarted)
    return 'Neither of the two days before has a night, so it starts at 50';
  const previous = days.filter((day) => day.date < score.date && day.reserve !== null).at(-1);
  return `Carried over from ${previous ? formatDate(previous.date, 'EEEE') : 'the last day'}’s close`;
}
