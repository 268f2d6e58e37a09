import { isDate } from '@recovery/core';

/** Nothing is logged for a day before this. */
export const FIRST_LOG_DATE = '1970-01-01';

/** The date that a link asks for, or today if it is missing, malformed or still to come. */
export function logDate(asked: string | undefined, today: string): string {
  return asked && isDate(asked) && asked >= FIRST_LOG_DATE && asked <= today ? asked : today;
}
