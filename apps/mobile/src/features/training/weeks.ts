import {
  type DayScore,
  type ScoredWorkout,
  shiftDate,
  sum,
  WORKOUT_CATEGORIES,
} from '@recovery/core';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export interface Week {
  from: string;
  to: string;
}

/** The weeks, Monday to Sunday, that touch a `YYYY-MM` month. */
export function weeksOf(month: string): Week[] {
  const start = parseISO(month);
  return eachWeekOfInterval({ start, end: endOfMonth(start) }, { weekStartsOn: 1 }).map(
    (monday) => {
      const from = lightFormat(monday, 'yyyy-MM-dd');
      return { from, to: shiftDate(from, 6) };
    },
  );
}

const minutesOf = (workouts: readonly ScoredWorkout[]) =>
  sum(workouts.map(({ minutes }) => minutes));

export function trainingTotals(days: readonly DayScore[]) {
  const workouts = days.flatMap((day) => day.workouts);
  return {
    sessions: workouts.length,
    minutes: minutesOf(workouts),
    byCategory: WORKOUT_CATEGORIES.map((category) => ({
      category,
      minutes: minutesOf(workouts.filter((workout) => workout.category === category)),
    })).filter(({ category }) => workouts.some((workout) => workout.category === category)),
  };
}
