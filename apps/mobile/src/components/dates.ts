import { shiftDate } from '@recovery/core';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Dates are `YYYY-MM-DD` and months `YYYY-MM`: labels on the member's calendar, with no zone.

/** Any date-fns pattern, such as 'EEE' or 'd MMM'. */
export const formatDate = (date: string, pattern = 'EEE d MMM') => format(parseISO(date), pattern);

/** "Monday 30 March". */
export const formatLongDate = (date: string, { year = false } = {}) =>
  formatDate(date, year ? 'EEEE d MMMM yyyy' : 'EEEE d MMMM');

export const monthOf = (date: string) => date.slice(0, 7);

/** "March 2026". */
export const formatMonth = (month: string) => formatDate(month, 'MMMM yyyy');

export const shiftMonth = (month: string, months: number) =>
  format(addMonths(parseISO(month), months), 'yyyy-MM');

/** "Today", "Yesterday", "Mon 30 Mar", with the year when it is not this one. */
export function formatRelativeDate(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === shiftDate(today, -1)) return 'Yesterday';
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}
