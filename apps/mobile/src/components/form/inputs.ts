import { numberReadings } from '@recovery/contract/rules';
import * as z from 'zod/mini';
import { formatNumber } from '@recovery/core/format';

// Schemas that turn a field's text into its value, with messages for the member.

type Reading<Value> = { value: Value } | { problem: string };

function typed<Value>(read: (text: string) => Reading<Value>) {
  return z.pipe(
    z.string(),
    z.transform((input: string, context) => {
      const result = read(input.trim());
      if ('value' in result) return result.value;
      context.issues.push({ code: 'custom', message: result.problem, input });
      return z.NEVER;
    }),
  );
}

export const textInput = (whenEmpty: string) =>
  typed<string>((text) => (text ? { value: text } : { problem: whenEmpty }));

export const optionalTextInput = typed((text) => ({ value: text || null }));

interface NumberRule {
  min: number;
  max: number;
  whole?: boolean;
}

function readNumber(text: string, rule: NumberRule): Reading<number> {
  const readings = numberReadings(text);
  const inRange = readings.filter((value) => value >= rule.min && value <= rule.max);
  // "1,000" and "1.000" are a thousand where only whole numbers are asked for.
  const [value, other] = rule.whole ? readings.slice(-1) : inRange;
  if (readings.length === 0) return { problem: 'Enter a number.' };
  if (value === undefined || !inRange.includes(value)) {
    return { problem: `Enter ${formatNumber(rule.min, 2)} to ${formatNumber(rule.max, 2)}.` };
  }
  if (rule.whole && !Number.isInteger(value)) return { problem: 'Enter a whole number.' };
  if (other !== undefined && text.includes(',')) {
    return { problem: `Type ${value} or ${other}: this could mean either.` };
  }
  return { value };
}

export const numberInput = (rule: NumberRule) => typed((text) => readNumber(text, rule));

export const optionalNumberInput = (rule: NumberRule) =>
  typed<number | null>((text) => (text ? readNumber(text, rule) : { value: null }));

/** A stored number as a field's text. */
export const numberText = (value: number | null) => (value === null ? '' : String(value));

/** Minutes from midnight, from "23:40", "2340", "7.05", "7" or "11:40 pm". */
export const clockInput = typed<number>((text) => {
  const [, hours, minutes = '0', half] =
    /^(\d\d?)(?:[:.,h ]?(\d\d))?\s*(?:([ap])m?)?$/i.exec(text) ?? [];
  const hour = Number(hours);
  const valid = (half ? hour >= 1 && hour <= 12 : hour <= 23) && Number(minutes) <= 59;
  if (!valid) return { problem: 'Enter a time such as 07:30 or 23:15.' };
  const ofDay = half ? (hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
  return { value: ofDay * 60 + Number(minutes) };
});
