import { ASK_DAYS } from '@recovery/contract';
import { shiftDate } from '@recovery/core';
import { dateParts } from '../built-in/days';
import { anyOf } from './plain-words';

export type Period =
  | { kind: 'day'; date: string }
  | { kind: 'span'; length: number }
  | { kind: 'latest' }
  | { kind: 'future' }
  | { kind: 'unknown' };

const NUMBERS = 'zero one two three four five six seven eight nine ten eleven twelve'.split(' ');
const UNIT_DAYS: Record<string, number> = { day: 1, night: 1, week: 7, month: 30 };
const counted = new RegExp(
  `\\b(\\d{1,4}|${NUMBERS.join('|')}|few|couple(?: of)?|a(?= \\w+ ago)) ?(day|night|week|month)s?( ago)?\\b`,
);

const future = anyOf(
  'tomorrows?|(?<!(?:did|was|slept) .*)tonight|next (?:week|month|\\w+day)|predict\\w*|forecast\\w*',
);
const unplaced = anyOf(
  'years?|ever|all time|20\\d\\d|weekends?|christmas|summer|winter|on (?:mon|tues|wednes|thurs|fri|satur|sun)days',
  'january|february|march|april|in may|june|july|august|september|october|november|december',
  'jan|feb|apr|jun|jul|aug|sept?|oct|nov|dec|\\d+(?:st|nd|rd|th)|on \\d+|\\d+ may|may \\d+',
);
const trending = anyOf(
  'trend\\w*|lately|recently|over time|average|improving|improved|changing|changed|progress\\w*|months?|monthly',
  '(?:getting|going|gone) (?:better|worse|up|down|higher|lower)|rising|falling|dropping|been|usually',
  'best|worst|highest|lowest|longest|shortest|hardest|too (?:much|little)',
);

function countedPeriod(words: string, today: string): Period | undefined {
  const [, amount, unit, ago] = counted.exec(words) ?? [];
  if (!amount || !unit) return undefined;
  const spoken = { few: 3, couple: 2, 'couple of': 2, a: 1 }[amount] ?? NUMBERS.indexOf(amount);
  const length = (spoken < 0 ? Number(amount) : spoken) * UNIT_DAYS[unit]!;
  // Last night ended today, so two nights ago ended yesterday.
  if (ago) return { kind: 'day', date: shiftDate(today, (unit === 'night' ? 1 : 0) - length) };
  if (length <= 1) return { kind: 'latest' };
  return length > ASK_DAYS ? { kind: 'unknown' } : { kind: 'span', length };
}

/** The latest day that the words name by its date or its weekday. */
function namedDate(words: string, today: string): string | undefined {
  const recent = (days: number) => Array.from({ length: days }, (_, n) => shiftDate(today, -n));
  if (unplaced.test(words)) {
    const bare = ` ${words.replace(/(\d)(?:st|nd|rd|th)\b/g, '$1').replaceAll(' of ', ' ')} `;
    const year = /\b20\d\d\b/.exec(words)?.[0] ?? '';
    return recent(ASK_DAYS).find((date) => {
      const { day, month } = dateParts(date);
      const names = [month, month.slice(0, 3)].map((name) => name.toLowerCase());
      const spellings = names.flatMap((name) => [` ${day} ${name} `, ` ${name} ${day} `]);
      return date.startsWith(year) && spellings.some((spelling) => bare.includes(spelling));
    });
  }
  const [, last, weekday, night] =
    /\b(last )?((?:mon|tues|wednes|thurs|fri|satur|sun)day)s?( night)?\b/.exec(words) ?? [];
  const date = recent(8)
    .slice(last || night ? 1 : 0)
    .find((one) => dateParts(one).weekday.toLowerCase() === weekday);
  // A night belongs to the day on which it ends.
  return date && shiftDate(date, night ? 1 : 0);
}

/** The days that a question is about. */
export function periodOf(words: string, today: string): Period {
  const daysAgo = (days: number): Period => ({ kind: 'day', date: shiftDate(today, -days) });
  if (future.test(words)) return { kind: 'future' };
  // "I trained hard yesterday, why is my recovery low?" is about today.
  if (/\byesterday\b.* why (?:is|am)\b/.test(words)) return { kind: 'latest' };
  const date = namedDate(words, today);
  if (date) return { kind: 'day', date };
  if (unplaced.test(words)) return { kind: 'unknown' };
  const period = countedPeriod(words, today);
  if (period) return period;
  if (/\bday before yesterday\b/.test(words)) return daysAgo(2);
  if (/\bnight before last\b/.test(words)) return daysAgo(1);
  if (/\byesterday night\b/.test(words)) return daysAgo(0);
  if (/\byesterdays?\b/.test(words)) return daysAgo(1);
  if (/\bfortnight\b/.test(words)) return { kind: 'span', length: 14 };
  if (/\bweek(?:s|ly)?\b/.test(words)) return { kind: 'span', length: 7 };
  if (/\b(?:todays?|last nights?|this morning|now)\b/.test(words)) return { kind: 'latest' };
  return trending.test(words) ? { kind: 'span', length: 30 } : { kind: 'latest' };
}
