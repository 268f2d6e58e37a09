import { DAY } from './units';

// A "day" is a calendar date as a count of days from 1970-01-01; a "date" is its YYYY-MM-DD text.

export const dateOfDay = (day: number): string => new Date(day * DAY).toISOString().slice(0, 10);

export const dayOfDate = (date: string): number => Date.parse(date) / DAY;

export const isDate = (text: string): boolean =>
  Number.isInteger(dayOfDate(text)) && dateOfDay(dayOfDate(text)) === text;

export const shiftDate = (date: string, days: number): string => dateOfDay(dayOfDate(date) + days);

export const yearOfDay = (day: number): number => new Date(day * DAY).getUTCFullYear();
