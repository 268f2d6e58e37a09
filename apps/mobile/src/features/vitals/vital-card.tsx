import { BASELINE_DAYS, type DayScore } from '@recovery/core';
import { measures } from '@recovery/core/format';
import { MissingInputCard } from '@/features/score-detail/input-card';
import { neverShared } from '@/features/score-detail/missing-words';
import { ReadingCard } from '@/features/score-detail/reading-card';
import { useNow } from '@/platform/clock';
import { type Vital, vitals } from './vitals';

interface Props {
  vital: Vital;
  score: DayScore;
  /** Ends with `score`. */
  days: readonly DayScore[];
}

export function VitalCard({ vital, score, days }: Props) {
  const now = useNow();
  const measure = measures[vital];
  const reading = vitals[vital](score);
  if (!reading) {
    const month = days.slice(-BASELINE_DAYS);
    const missing = month.some(vitals[vital])
      ? { reason: 'No reading', advice: `Too little ${measure.name} was recorded for this day.` }
      : neverShared(measure.name, month);
    return <MissingInputCard title={measure.title} {...missing} />;
  }
  return <ReadingCard input={vital} reading={reading} score={score} now={now} />;
}
