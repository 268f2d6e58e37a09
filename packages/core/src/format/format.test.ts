import { expect, it } from 'vitest';
import {
  aboveOrBelow,
  clockAt,
  formatClockMinute,
  formatDuration,
  formatList,
  formatNumber,
  formatPercent,
  formatSigned,
  formatSum,
  plural,
} from '.';
import { Calendar } from '../time/calendar';

it('rounds a duration before splitting it', () => {
  expect([0, 45, 59.6, 441, 480, -75].map(formatDuration)).toEqual([
    '0m',
    '45m',
    '1h',
    '7h 21m',
    '8h',
    '1h 15m',
  ]);
});

it("reads the member's clock, whatever the device's zone", () => {
  const instant = Date.parse('2026-03-29T22:45:59Z');
  const calendars = [0, 120, 345, -600].map((offset) => new Calendar([{ from: 0, offset }]));
  expect(calendars.map((calendar) => clockAt(calendar, instant))).toEqual([
    '22:45',
    '00:45',
    '04:30',
    '12:45',
  ]);
  expect([-20, 1500].map(formatClockMinute)).toEqual(['23:40', '01:00']);
});

it('groups thousands, and never signs a zero', () => {
  expect([1234567, -1240.4, -0.2].map((n) => formatNumber(n))).toEqual([
    '1,234,567',
    '−1,240',
    '0',
  ]);
  expect([4, -3.26, 0.04, -0.04].map((n) => formatSigned(n, 1))).toEqual(['+4', '−3.3', '0', '0']);
  expect(formatNumber(1000.1234, 4)).toBe('1,000.1234');
});

it('words shares, sums and differences', () => {
  expect([formatPercent(0.934), formatPercent(0.007, 1)]).toEqual(['93%', '0.7%']);
  expect(formatSum(50, [12, 0, -3], 59)).toBe('50 + 12 + 0 − 3 = 59');
  expect([aboveOrBelow(3), aboveOrBelow(-75, formatDuration)]).toEqual(['3 above', '1h 15m below']);
});

it('words counts and lists', () => {
  expect([0, 1, 2].map((n) => plural(n, 'night'))).toEqual(['0 nights', '1 night', '2 nights']);
  expect([['a'], ['a', 'b', 'c']].map((items) => formatList(items))).toEqual(['a', 'a, b and c']);
});
