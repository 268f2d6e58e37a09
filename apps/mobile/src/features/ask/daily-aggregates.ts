import type { DailyAggregates } from '@recovery/contract';
import { ASK_DAYS } from '@recovery/contract/rules';
import {
  Calendar,
  CALIBRATION_DAYS,
  type Comparison,
  dateOfDay,
  type DayScore,
  planTarget,
  shiftDate,
  sum,
} from '@recovery/core';
import { measures } from '@recovery/core/format';
import type { HealthState } from '../health/score-keeper';
import { dayToShow } from '../scores/overview';
import { readDigestsBefore, readScores } from '../scores/score-store';

// Every field is picked by name. A score also holds its devices' names, which hold their owner's.

function reading(name: keyof typeof measures, comparison: Comparison | null) {
  if (!comparison) return undefined;
  const { shown } = measures[name];
  const { today, usual, status, validDays } = comparison;
  return {
    value: shown(today),
    usual: shown(usual),
    status: validDays < CALIBRATION_DAYS ? undefined : status,
  };
}

function sleepFigures({ sleep, inputs, debtNights, sleepDebtMin, bedtimeConsistency }: DayScore) {
  const missingNights = debtNights.filter(({ asleep }) => asleep === null).length;
  return {
    ...(sleep && {
      sleep: reading('sleep', inputs.sleep) ?? { value: sleep.asleep },
      sleepEstimated: sleep.kind === 'estimated',
      efficiency: sleep.efficiency === null ? undefined : Math.round(sleep.efficiency * 100),
    }),
    ...(sleep?.staged && { deep: sleep.deep, rem: sleep.rem }),
    ...(missingNights < debtNights.length && { debt: sleepDebtMin, missingNights }),
    consistency: bedtimeConsistency ?? undefined,
  };
}

function aggregatesOf(score: DayScore): DailyAggregates {
  const { recovery, calibrating, inputs, vitals, workouts } = score;
  const parts = score.recoveryParts.map(({ input, points }) => ({ input, points }));
  return {
    date: score.date,
    recovery: recovery === null ? undefined : { value: recovery, calibrating, parts },
    strain: {
      value: score.strain,
      calibrating: score.strainCalibrating,
      sparse: !score.counts,
      targetLow: score.strainTargetLow,
      targetHigh: score.strainTargetHigh,
    },
    hrv: reading('hrv', inputs.hrv),
    rhr: reading('rhr', inputs.rhr),
    load: reading('load', inputs.load),
    resp: reading('resp', vitals.resp),
    spo2: reading('spo2', vitals.spo2),
    daytimeHr: reading('daytimeHr', vitals.daytimeHr),
    ...sleepFigures(score),
    stress: score.stress ?? undefined,
    reserve: score.reserve ?? undefined,
    steps: score.steps ?? undefined,
    workouts: workouts.length,
    workoutMinutes: sum(workouts.map(({ minutes }) => minutes)),
  };
}

/** The totals that travel with a question: the days up to the one that Today shows, then today. */
export async function readDailyAggregates(
  { db, overview }: HealthState,
  now: number,
): Promise<DailyAggregates[]> {
  const calendar = new Calendar(overview.offsets);
  const day = calendar.dayOf(now);
  const today = dateOfDay(day);
  const shown = dayToShow(overview, calendar, now).date;
  const last = shown < today ? shown : today;
  const scores = await readScores(db, shiftDate(last, 1 - ASK_DAYS), last);
  const earlier = scores.filter(({ date }) => date < today).map(aggregatesOf);
  const current = scores.find(({ date }) => date === today);
  if (!current) return [...earlier, { date: today }];
  const { state, options } = planTarget(current, await readDigestsBefore(db, day), now);
  return [...earlier, { ...aggregatesOf(current), plan: { state, options } }];
}
