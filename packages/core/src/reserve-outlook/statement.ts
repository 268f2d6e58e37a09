import { sum } from '../maths/numbers';
import type { DayScore, ReserveEvent, ScoredHour } from '../model/day-score';
import { USUAL_STRESS } from '../stress/stress';

/** One spread above a usual hour. */
export const STRESSFUL_FROM = 2 * USUAL_STRESS;
const GREATEST_SMALL_DRAIN = 3;
const SHORTEST_RUN = 3;

export const isStressful = ({ stress }: ScoredHour): boolean =>
  stress !== null && stress >= STRESSFUL_FROM;

/** One event, or a run of small hourly drains. */
export interface StatementRow {
  events: [ReserveEvent, ...ReserveEvent[]];
  delta: number;
  level: number;
}

const totalOf = (events: readonly ReserveEvent[]) => sum(events.map(({ delta }) => delta));

function isSmallDrain({ hours }: DayScore, { cause, index, delta }: ReserveEvent): boolean {
  const isHourly = cause === 'activity' || (cause === 'stress' && !isStressful(hours[index]!));
  return isHourly && -delta <= GREATEST_SMALL_DRAIN;
}

/** The day's events in order. The opening level plus the rows, or plus the totals, is the close. */
export function reserveStatement(day: DayScore) {
  const runs: StatementRow['events'][] = [];
  for (const event of day.reserveEvents) {
    const run = runs[runs.length - 1];
    if (run && isSmallDrain(day, run[0]) && isSmallDrain(day, event)) run.push(event);
    else runs.push([event]);
  }
  const rows = runs
    .flatMap((run) =>
      run.length >= SHORTEST_RUN ? [run] : run.map((event): typeof run => [event]),
    )
    .map((events): StatementRow => {
      return { events, delta: totalOf(events), level: events[events.length - 1]!.level };
    });

  const total = (kind: ReserveEvent['kind']) =>
    totalOf(day.reserveEvents.filter((event) => event.kind === kind));
  const totals: Record<ReserveEvent['kind'], number> = {
    sleep: total('sleep'),
    recovery: total('recovery'),
    strain: total('strain'),
    stress: total('stress'),
  };
  return { rows, totals };
}
