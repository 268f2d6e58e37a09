import type { DebtOutlook } from '@recovery/core';
import { formatDate, formatDuration, formatLongDate } from '@/components/format';

/** What the coming days bring for a member who owes `debt` and sleeps `usual` each night. */
export function outlookWords({ days, clearsOn }: DebtOutlook, debt: number, usual: number) {
  const last = days.at(-1)!;
  const condition = `If you sleep your usual ${formatDuration(usual)} each night.`;
  if (clearsOn === null) {
    const change = last.debt < debt ? 'Down to' : 'At';
    const risen = formatDuration(last.nights.at(-1)?.usual ?? usual);
    return {
      headline: `${change} ${formatDuration(last.debt)} by ${formatDate(last.date, 'EEEE d MMM')}`,
      detail: `${condition} Some remains because your usual rises to ${risen} as older, shorter nights leave the 30 days.`,
    };
  }
  const staysClear = debt === 0 && days.every((day) => day.debt === 0);
  return {
    headline: staysClear ? 'No debt to clear' : `Clears on ${formatLongDate(clearsOn)}`,
    detail: staysClear
      ? `It stays that way if you sleep your usual ${formatDuration(usual)} each night.`
      : `${condition} A short night drops out after seven days, and a long one repays nothing.`,
  };
}
