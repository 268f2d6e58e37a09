import type { DebtOutlook } from '@recovery/core';
import { formatDuration } from '@recovery/core/format';
import { formatDate } from '@/components/dates';

const dayName = (date: string) => formatDate(date, 'EEEE d MMM');

function headlineOf({ days, clearsOn }: DebtOutlook, debt: number): string {
  if (clearsOn === null) {
    const last = days.at(-1)!;
    const change = last.debt < debt ? 'Down to' : 'At';
    return `${change} ${formatDuration(last.debt)} by ${dayName(last.date)}`;
  }
  return debt > 0 ? `Clears on ${dayName(clearsOn)}` : 'No debt to clear';
}

/** What the coming days bring for a member who owes `debt` and sleeps `usual` each night. */
export function outlookWords(outlook: DebtOutlook, debt: number, usual: number) {
  const highest = Math.max(...outlook.days.map(({ nights }) => nights.at(-1)?.usual ?? usual));
  const each = `you sleep your usual ${formatDuration(usual)} each night`;
  const staysClear = debt === 0 && highest <= usual;
  return {
    headline: headlineOf(outlook, debt),
    condition: staysClear ? `It stays that way if ${each}.` : `If ${each}.`,
    reasons: [
      debt > 0 && 'A short night drops out after seven days, and a long one repays nothing.',
      highest > usual &&
        `Your usual rises to ${formatDuration(highest)} as older nights leave its 30 days, which adds to the sum.`,
    ]
      .filter(Boolean)
      .join(' '),
  };
}
