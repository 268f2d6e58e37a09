import { DEBT_NIGHTS } from '../sleep/debt';
import { dateOfDay } from '../time/dates';
import type { SleepDay } from './usual-night';

/** The seven days ending with `day`, with those that have no digest filled in. */
export function weekUpTo(days: readonly SleepDay[], day: number): SleepDay[] {
  return Array.from({ length: DEBT_NIGHTS }, (_, index) => {
    const wanted = day - DEBT_NIGHTS + 1 + index;
    const found = days.find((one) => one.day === wanted);
    return found ?? { day: wanted, date: dateOfDay(wanted), night: null, napMin: 0 };
  });
}
