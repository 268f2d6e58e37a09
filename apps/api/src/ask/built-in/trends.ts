import type { DailyAggregates } from '@recovery/contract';
import { mean, shiftDate, sumOfSquares } from '@recovery/core';
import { deviationOf, formatList, plural, withUnit } from '@recovery/core/format';
import { type Draft, paragraph, plainly } from '../answerer';
import type { Days } from './days';
import { type MetricName, metrics, readingOf } from './metrics';

/** Fewer days than this on either side say nothing about a direction. */
const FEWEST_DAYS = 3;

/** The values as Trends plots them: rounded, and with gaps left out. */
function pointsOf(span: DailyAggregates[], name: MetricName) {
  return span.flatMap((day) => {
    const reading = name === 'strain' && day.strain?.sparse ? undefined : readingOf(day, name);
    return reading ? { date: day.date, value: metrics[name].shown(reading.value) } : [];
  });
}

/** Half a day's steps would drag a comparison down, so a running total waits for the day's end. */
const finalPoints = (days: Days, span: DailyAggregates[], name: MetricName) =>
  pointsOf(span, name).filter(({ date }) => !metrics[name].running || date !== days.today);

const valuesOf = (points: { value: number }[]) => points.map(({ value }) => value);

const averageLabel = (days: Days, span: DailyAggregates[], name: MetricName) =>
  days.label(`${metrics[name].title}, ${span.length}-day average`, span.at(-1)!.date);

function varianceOfMean(values: number[]): number {
  return sumOfSquares(values) / (values.length - 1) / values.length;
}

/** Sets the later half against the earlier. A gap within two standard errors is not a trend. */
function direction(days: Days, span: DailyAggregates[], name: MetricName): string {
  const metric = metrics[name];
  const half = Math.floor(span.length / 2);
  const halfOf = (from: number, to?: number) =>
    valuesOf(finalPoints(days, span.slice(from, to), name));
  const [earlier, later] = [halfOf(0, half), halfOf(half)];
  if (Math.min(earlier.length, later.length) < FEWEST_DAYS) {
    return 'That is too few days to show a direction.';
  }
  const [usual, today] = [mean(earlier), mean(later)];
  const { difference, size } = deviationOf(metric, { today, usual });
  const halves = `${withUnit(metric, usual)} in the first half and ${withUnit(metric, today)} in the second`;
  return size > 2 * Math.sqrt(varianceOfMean(earlier) + varianceOfMean(later))
    ? `It has gone ${difference > 0 ? 'up' : 'down'}: ${halves}.`
    : `There is no clear change beyond your day-to-day swings: ${halves}.`;
}

export function describeTrend(days: Days, span: DailyAggregates[], name: MetricName): Draft {
  const metric = metrics[name];
  const values = valuesOf(pointsOf(span, name));
  const range = days.range(span);
  if (values.length === 0)
    return plainly(`I have no figures for your ${metric.name} from ${range}.`);
  const average = withUnit(metric, mean(values));
  const ranked = finalPoints(days, span, name).sort((a, b) => a.value - b.value);
  const at = ({ value, date }: (typeof ranked)[number]) =>
    `${withUnit(metric, value)} ${metric.nightly ? days.night(date) : days.when(date)}`;
  const over = plural(values.length, metric.nightly ? 'night' : 'day');
  return {
    paragraphs: [
      paragraph(
        `From ${range} your ${metric.name} averaged ${average}, over ${over} with a value.`,
        ranked.length < values.length && 'That includes today so far.',
        direction(days, span, name),
      ),
      paragraph(
        ranked.length > 1 &&
          `The highest was ${at(ranked.at(-1)!)}, and the lowest ${at(ranked[0]!)}.`,
      ),
    ],
    used: [{ label: averageLabel(days, span, name), value: average }],
  };
}

/** The daily averages of `span` against those of as many days before it. */
export function compareSpans(days: Days, span: DailyAggregates[], names: MetricName[]): Draft {
  const before = days.span(shiftDate(span[0]!.date, -1), span.length);
  const rows = names.flatMap((name) => {
    const metric = metrics[name];
    const [now = [], then = []] = [span, before].map((one) =>
      valuesOf(finalPoints(days, one, name)),
    );
    if (now.length === 0) return [];
    const value = withUnit(metric, mean(now));
    const label = averageLabel(days, span, name);
    if (then.length === 0) {
      return {
        name,
        label,
        value,
        line: `• ${metric.title}: ${value}, with nothing earlier to compare.`,
      };
    }
    const { difference, size } = deviationOf(metric, { today: mean(now), usual: mean(then) });
    const earlier = withUnit(metric, mean(then));
    const change = size === 0 ? 'unchanged' : `${difference > 0 ? 'up' : 'down'} from ${earlier}`;
    return {
      name,
      label,
      value: `${value} · before ${metric.format(mean(then))}`,
      line: `• ${metric.title}: ${value}, ${change}.`,
    };
  });
  if (rows.length === 0) return plainly(`I have no figures for that from ${days.range(span)}.`);
  const open = rows.filter(({ name }) => metrics[name].running && span.at(-1)?.date === days.today);
  return {
    paragraphs: [
      `Your daily averages for ${days.range(span)}, against the ${span.length} days before:`,
      rows.map(({ line }) => line).join('\n'),
      paragraph(
        open.length > 0 &&
          `Today is not over, so it is left out of ${formatList(open.map(({ name }) => metrics[name].name))}.`,
      ),
    ],
    used: rows.map(({ label, value }) => ({ label, value })),
  };
}
