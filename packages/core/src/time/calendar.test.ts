import { describe, expect, it } from 'vitest';
import { Calendar, HOUR, utcDayOf } from '..';
import { at } from '../../test/builders';

const day = (number) => utcDayOf(at(number));
const moving = (offset, from, to) =>
  new Calendar([
    { from: 0, offset },
    { from, offset: to },
  ]);
const hoursIn = (calendar, number) => {
  const { start, end } = calendar.daySpan(day(number));
  return (end - start) / HOUR;
};

describe('the calendar', () => {
  it('has days of 23 and 25 hours when the clocks change', () => {
    expect(hoursIn(moving(60, at(1, '01:00'), 120), 1)).toBe(23);
    expect(hoursIn(moving(120, at(1, '01:00'), 60), 1)).toBe(25);
  });

  it('starts a day at the jump when midnight is skipped', () => {
    expect(moving(0, at(1), 60).dayStart(day(1))).toBe(at(1));
  });

  it('gives no length to a date skipped by flying', () => {
    const calendar = moving(-660, at(1, '10:30'), 840);
    expect(hoursIn(calendar, 1)).toBe(0);
    expect(calendar.dayOf(at(1, '10:30'))).toBe(day(2));
  });

  it('stays in the new day when a flight west turns the clock back into the old one', () => {
    const calendar = moving(60, at(1, '00:30'), -480);
    expect(calendar.dayOf(at(1, '02:00'))).toBe(day(1));
    expect(hoursIn(calendar, 1)).toBe(33);
  });

  it('reads the local clock', () => {
    expect(moving(0, at(1), -210).clockMinute(at(1, '01:00:59'))).toBe(21 * 60 + 30);
  });
});
