import { BASELINE_DAYS } from '../baselines/baseline';
import type { History } from '../baselines/history';
import type { DayMinutes } from '../heart/day-minutes';
import type { ScoringDay } from '../scoring/scoring-day';
import { isCalibrating, strainOf, usualLoadOf } from './strain';
import { measureWorkout } from './workout-load';

const WORN_MINUTES = 120;

/** An unworn day is not a rest day, but a member without a watch has no other kind. */
function dayCounts(today: ScoringDay, wornMinutes: number, hasNight: boolean, history: History) {
  if (today.workouts.length > 0 || wornMinutes >= WORN_MINUTES) return true;
  const wearsWatch = wornMinutes > 0 || history.lastDayWithWakingHr > today.day - BASELINE_DAYS;
  return hasNight && !wearsWatch;
}

export function scoreStrain(
  today: ScoringDay,
  { waking, whole }: DayMinutes,
  hasNight: boolean,
  history: History,
) {
  const loads = history.loadsBefore(today.day);
  let loadSoFar = 0;
  let workoutLoad = 0;
  let minute = today.minutes.from;
  const workouts = today.workouts.map((kept) => {
    const workout = measureWorkout(kept, today.grid, today.maxHeartRate);
    const before = loadSoFar + waking.tally(minute, kept.from).activity;
    loadSoFar = before + workout.load;
    workout.strainAdded = strainOf(loadSoFar, loads) - strainOf(before, loads);
    workoutLoad += workout.load;
    minute = kept.from;
    return workout;
  });

  const load = workoutLoad + whole.activity;
  return {
    workouts,
    workoutLoad,
    load,
    strain: strainOf(load, loads),
    calibrating: isCalibrating(loads),
    usualLoad: usualLoadOf(loads),
    historyDays: loads.length,
    counts: dayCounts(today, whole.withHr, hasNight, history),
  };
}
