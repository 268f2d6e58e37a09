import { describe, expect, it } from 'vitest';
import { at, repeat, scoreNights, utc } from '../../test/sleepers';
import { Calendar } from '../time/calendar';
import { nextBedtime } from './next-bedtime';

const plan = { asleep: 450, restless: 30, wakeClock: 420 };
const { days } = scoreNights(repeat(3, {}));

describe('nextBedtime', () => {
  it('allows for the usual time awake in bed', () => {
    expect(nextBedtime(days, plan, utc, at(2, 1200))).toEqual({
      bedtime: at(2, 23 * 60),
      wake: at(3, 420),
      stillFits: null,
    });
  });

  it('says what still fits once the bedtime has passed', () => {
    expect(nextBedtime(days, plan, utc, at(3, 60))).toMatchObject({
      wake: at(3, 420),
      stillFits: 330,
    });
  });

  it('looks to tomorrow after an early start, or once the wake time has passed', () => {
    expect(nextBedtime(days, plan, utc, at(2, 330)).wake).toBe(at(3, 420));
    expect(nextBedtime(days, plan, utc, at(3, 600)).wake).toBe(at(4, 420));
  });

  it('is an hour earlier on the night that the clocks go forward', () => {
    const spring = new Calendar([
      { from: 0, offset: 0 },
      { from: at(3, 60), offset: 60 },
    ]);
    expect(nextBedtime(days, plan, spring, at(2, 1200)).bedtime).toBe(at(2, 22 * 60));
  });
});
