import { weekEndingWith } from '../sleep/debt';
import type { SleepDay } from './usual-night';

export const weekUpTo = (days: readonly SleepDay[], last: number) =>
  weekEndingWith(last, (day) => days.find((one) => one.day === day));
