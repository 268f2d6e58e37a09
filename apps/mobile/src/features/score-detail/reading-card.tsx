import type { Comparison, DayScore } from '@recovery/core';
import { measures } from '@recovery/core/format';
import { dayLabelOf } from './detail-props';
import { InputCard } from './input-card';
import { calibratingStatus, inputNotes, isFirstReading } from './input-words';

interface Props {
  input: keyof typeof measures;
  reading: Comparison;
  score: DayScore;
  now: number;
}

/** A daily reading against its baseline, the same under Recovery and under Vitals. */
export function ReadingCard({ input, reading, score, now }: Props) {
  return (
    <InputCard
      measure={measures[input]}
      reading={reading}
      dayLabel={dayLabelOf(score, now)}
      notes={inputNotes(score, input, reading)}
      status={calibratingStatus(reading)}
      alone={isFirstReading(reading)}
    />
  );
}
