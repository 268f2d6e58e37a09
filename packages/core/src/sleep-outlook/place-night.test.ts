import { describe, expect, it } from 'vitest';
import { at, FIRST_DAY, scoreNights, utc } from '../../test/sleepers';
import { Calendar } from '../time/calendar';
import { placeNight } from './place-night';

const nights = [{ wake: 16 * 60 }, {}, { asleep: 600 }];
const recorded = { bedtime: at(1, -30) + 20_000, wake: at(1, 420) };

const place = (bedClock, wakeClock, rest = {}) =>
  placeNight({
    day: FIRST_DAY + 1,
    bedClock,
    wakeClock,
    recorded,
    days: scoreNights(nights).days,
    calendar: utc,
    now: at(3, 0),
    ...rest,
  });

describe('placeNight', () => {
  it('puts a bedtime later on the clock than the wake in the evening before', () => {
    expect(place(22 * 60, 400)).toEqual({ bedtime: at(1, -120), wake: at(1, 400), problem: null });
    expect(place(45, 400).bedtime).toBe(at(1, 45));
  });

  it('gives times that scoring takes as they are', () => {
    const { bedtime, wake } = place(22 * 60, 500);
    const corrections = { '2026-03-02': { kind: 'adjust', bedtime, wake } };
    const { sleep } = scoreNights(nights, corrections).scores[1];
    expect(sleep).toMatchObject({ bedtime, wake, asleep: 620 });
  });

  it('keeps the instant of an unchanged time, also in the hour that comes twice', () => {
    expect(place(23 * 60 + 30, 400).bedtime).toBe(recorded.bedtime);
    const calendar = new Calendar([
      { from: 0, offset: 60 },
      { from: at(1, 60), offset: 0 },
    ]);
    const late = { ...recorded, bedtime: at(1, 90) };
    expect(place(90, 400, { calendar, recorded: late }).bedtime).toBe(late.bedtime);
  });

  it.each([
    [15 * 60, 300, {}, { reason: 'previousNight', limit: at(0, 16 * 60) }],
    [13 * 60, 22 * 60, {}, { reason: 'nextNight', limit: at(1, 21 * 60) }],
    [0, 600, { now: at(1, 540) }, { reason: 'future', limit: at(1, 540) }],
    [11 * 60 + 30, 420, { days: [] }, { reason: 'tooLong' }],
    [400, 420, {}, { reason: 'tooShort' }],
    [400, 400, {}, { reason: 'tooShort' }],
  ])('refuses %i to %i', (bedClock, wakeClock, rest, problem) => {
    expect(place(bedClock, wakeClock, rest).problem).toEqual(problem);
  });
});
