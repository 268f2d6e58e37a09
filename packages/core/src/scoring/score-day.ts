import { BASELINE_DAYS, CALIBRATION_DAYS } from '../baselines/baseline';
import { DayBaselines } from '../baselines/day-baselines';
import type { History } from '../baselines/history';
import { morningValues } from '../baselines/morning-values';
import { restingHrValues } from '../baselines/resting-hr';
import { tallyDay } from '../heart/day-minutes';
import type { DayDigest } from '../model/day-digest';
import type { DayScore } from '../model/day-score';
import { strainTargetFor } from '../recovery/bands';
import { scoreRecovery } from '../recovery/recovery';
import { openingReserve, reserveEvents } from '../reserve/reserve';
import { summarise } from '../sleep/offer';
import { scoreSleep } from '../sleep/score-sleep';
import { recentLoadValues } from '../strain/recent-load';
import { scoreStrain } from '../strain/score-strain';
import { scoreStress } from '../stress/stress';
import { stepsOf } from '../vitals/steps';
import { lastReadings, scoreVitals } from '../vitals/vitals';
import { hasRecords, type ScoringDay } from './scoring-day';

function fewestValidDays({ hrv, rhr, sleep }: DayScore['inputs'], nights: number): number {
  const fewest = Math.min(
    hrv?.validDays ?? Infinity,
    rhr?.validDays ?? Infinity,
    sleep ? nights : Infinity,
  );
  return fewest === Infinity ? 0 : fewest;
}

/** Applies the rules in the order in which they need each other. A blank day matters to none. */
export function scoreDay(today: ScoringDay, history: History) {
  const { day, date } = today;
  const baselines = new DayBaselines(history, day);
  const sleep = scoreSleep(today, baselines, history);
  const resting = restingHrValues(today, history.digest(day - 1));
  const inputs = {
    hrv: baselines.assess(morningValues(today, 'hrv')),
    rhr: baselines.assess(resting.values),
    sleep: sleep.input,
    load: baselines.assess(recentLoadValues(day, history)),
  };
  const { recovery, recoveryParts } = scoreRecovery(inputs);
  const validDays = fewestValidDays(inputs, sleep.validDays);
  const { targetLow, targetHigh } = strainTargetFor(recovery);

  const restingHr = inputs.rhr?.today ?? history.latest?.restingHr ?? null;
  const minutes = tallyDay(today, restingHr);
  const strain = scoreStrain(today, minutes, sleep.night !== null, history);
  const stress = scoreStress(today, minutes, inputs.hrv, history);
  const hasHr = today.grid.hasReadingIn(today.minutes);

  const score: DayScore = {
    date,
    start: today.start,
    end: today.end,
    hasRecords: hasRecords(today),
    recovery,
    recoveryParts,
    calibrating: validDays < CALIBRATION_DAYS,
    validDays,
    inputs,
    load: strain.load,
    workoutLoad: strain.workoutLoad,
    activityLoad: minutes.whole.activity,
    usualLoad: strain.usualLoad,
    counts: strain.counts,
    historyDays: strain.historyDays,
    strain: strain.strain,
    strainCalibrating: strain.calibrating,
    strainTargetLow: targetLow,
    strainTargetHigh: targetHigh,
    maxHeartRate: today.maxHeartRate,
    workouts: strain.workouts,
    stress: stress.stress,
    stressBaseline: stress.baseline,
    hours: stress.hours,
    sleep: sleep.night,
    sleepOffers: today.sleep.offers.map(summarise),
    correction: today.correction,
    usualSleepMin: sleep.usual,
    naps: today.sleep.naps.map(summarise),
    napMin: sleep.napMin,
    sleepDebtMin: sleep.debt,
    debtNights: sleep.debtNights,
    bedtimeConsistency: sleep.consistency,
    reserveOpen: null,
    reserveRestarted: false,
    reserve: null,
    reserveEvents: [],
    vitals: scoreVitals(today, minutes, baselines),
    lastReadings: lastReadings(today),
    steps: stepsOf(today),
    hasWatch: hasHr || history.lastDayWithHr > day - BASELINE_DAYS,
  };

  if (score.hasRecords) {
    const { open, restarted } = openingReserve(day, history);
    const events = reserveEvents(open, score);
    score.reserveOpen = open;
    score.reserveRestarted = restarted;
    score.reserveEvents = events;
    score.reserve = events[events.length - 1]?.level ?? open;
  }

  const digest: DayDigest = {
    day,
    date,
    values: baselines.values,
    hourly: stress.hourly,
    provisionalRhr: resting.provisional,
    night: sleep.digest,
    napMin: sleep.napMin,
    load: strain.load,
    usualLoad: strain.usualLoad,
    counts: strain.counts,
    hasWakingHr: minutes.whole.withHr > 0,
    hasHr,
    restingHr,
    close: score.reserve ?? history.latest?.close ?? null,
  };
  const leavesTrace = !baselines.isEmpty || digest.hasWakingHr || resting.provisional.length > 0;
  return { score, digest, isBlank: !score.hasRecords && !leavesTrace };
}
