import { ASK_DAYS, type AskRequest, type DailyAggregates } from '@recovery/contract';
import { shiftDate } from '@recovery/core';
import { type Answerer, type Draft, joinDrafts, plainly } from '../answerer';
import { type Period, periodOf } from '../question/period';
import { plainWords } from '../question/plain-words';
import { intents, metricsIn } from '../question/topics';
import { Days } from './days';
import { type MetricName, metrics } from './metrics';
import { describeReading } from './reading';
import { explainRecovery } from './recovery';
import { describeDebt, describeSleep } from './sleep';
import { adviseTraining, describeStrain, totalWorkouts } from './training';
import { compareSpans, describeTrend } from './trends';

const DAY_OVERVIEW: MetricName[] = ['recovery', 'sleep', 'strain'];
export const SPAN_OVERVIEW: MetricName[] = ['recovery', 'strain', 'sleep', 'hrv', 'rhr', 'steps'];

const admissions = {
  unknown:
    'I can’t answer that one. I can say why your recovery is what it is, how hard to train, how you slept, how this week compares and how a metric is trending.',
  habits:
    'I can’t see your meals or your journal. Insights, on the Log tab, shows which of your habits line up with better recovery.',
  noData: 'I have no numbers to go on yet. Add your health data on Today, then ask again.',
  future:
    'I can’t look ahead: each day’s scores and target come from the night before it. The Sleep screen suggests a bedtime for tonight.',
  period: `I can’t place those days. I see your last ${ASK_DAYS} days, so try “yesterday”, “on Monday”, “this week” or “the last 30 days”.`,
  advice: 'I can’t give general advice, but this is where your own numbers stand.',
};

const describers: Partial<Record<MetricName, (days: Days, day: DailyAggregates) => Draft>> = {
  recovery: explainRecovery,
  sleep: describeSleep,
  debt: describeDebt,
  strain: describeStrain,
  workoutMinutes: (days, day) => totalWorkouts(days, [day]),
};

const describeDay = (days: Days, day: DailyAggregates, names: MetricName[]) =>
  names.map((name) => describers[name]?.(days, day) ?? describeReading(days, day, name));

function describeSpan(days: Days, span: DailyAggregates[], names: MetricName[]): Draft[] {
  if (names.length === 0) return [compareSpans(days, span, SPAN_OVERVIEW)];
  const averaged = names.filter((name) => name !== 'workoutMinutes');
  const drafts = averaged.map((name) =>
    span.length === 7 ? compareSpans(days, span, [name]) : describeTrend(days, span, name),
  );
  return averaged.length < names.length ? [...drafts, totalWorkouts(days, span)] : drafts;
}

/** The metrics that a question means: none for an overview, and undefined if it is not clear. */
function subjectsOf(words: string): MetricName[] | undefined {
  const named = metricsIn(words);
  if (named.length > 0) return named;
  if (intents.feeling.test(words)) return ['recovery', 'debt'];
  if (intents.training.test(words)) return ['strain', 'workoutMinutes'];
  if (intents.night.test(words)) return ['sleep'];
  return intents.overview.test(words) ? [] : undefined;
}

function describe(
  days: Days,
  latest: DailyAggregates,
  words: string,
  period: Period,
  names: MetricName[],
): Draft[] {
  if (period.kind === 'span') {
    // "Last week" alone is the seven days before this one; "the last week" is this one.
    const earlier =
      /(?<!the )\blast week/.test(words) &&
      !/\bthis week/.test(words) &&
      !intents.comparison.test(words);
    return describeSpan(
      days,
      days.span(shiftDate(latest.date, earlier ? -7 : 0), period.length),
      names,
    );
  }
  const subjects = names.length > 0 ? names : DAY_OVERVIEW;
  if (period.kind !== 'day') return describeDay(days, latest, subjects);
  const compared = intents.comparison.test(words) ? describeDay(days, latest, subjects) : [];
  // "How did I sleep yesterday?" means the night that began then.
  const lastNight = /\b(?:sleep|slept) yesterday\b/.test(words) && compared.length === 0;
  const date = lastNight ? days.today : period.date;
  return [...compared, ...describeDay(days, days.on(date), subjects)];
}

function draftsFor({ question, days: sent }: AskRequest): Draft[] {
  const days = new Days(sent);
  const words = plainWords(question);
  const period = periodOf(words, days.today);
  const names = subjectsOf(words);
  const wantsPlan =
    intents.plan.test(words) || (intents.target.test(words) && period.kind === 'latest');
  const lookingAhead = period.kind === 'future' && !/\b(?:today|tonight)\b/.test(words);
  if (wantsPlan && !lookingAhead && days.latest) return [adviseTraining(days)];
  if (intents.habits.test(words)) return [plainly(admissions.habits)];
  if (intents.unsent.test(words) || !(names || wantsPlan)) return [plainly(admissions.unknown)];

  const meanings = intents.meaning.test(words)
    ? metricsIn(words).map((name) => plainly(metrics[name].about))
    : [];
  if (!days.latest) return [...meanings, plainly(admissions.noData)];
  if (period.kind === 'future') return [plainly(admissions.future)];
  if (period.kind === 'unknown') return [plainly(admissions.period)];
  const caveat = intents.advice.test(words) ? [plainly(admissions.advice)] : [];
  return [...meanings, ...caveat, ...describe(days, days.latest, words, period, names ?? [])];
}

/** Puts the scores that came with a question into words, by rule. It works none of them out. */
export const builtInAnswerer = {
  byline: 'Answered by fixed rules from your numbers, not by a language model.',
  draft: (request: AskRequest) => joinDrafts(draftsFor(request)),
} satisfies Answerer;
