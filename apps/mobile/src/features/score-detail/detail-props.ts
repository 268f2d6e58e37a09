import type { Calendar, DayDigest, DayScore } from '@recovery/core';

/** What the body of each score's detail is drawn from. */
export interface DetailProps {
  score: DayScore;
  /** The scores of the 30 days before, oldest first. */
  earlier: readonly DayScore[];
  /** The digests that the day was scored from. */
  digests: readonly DayDigest[];
  calendar: Calendar;
  now: number;
  /** The place in the day's hours that a link points at. */
  linkedHour?: number;
}

export const isUnderWay = (score: DayScore, now: number) => now < score.end;

export const dayLabelOf = (score: DayScore, now: number) =>
  isUnderWay(score, now) ? 'Today' : 'That day';
