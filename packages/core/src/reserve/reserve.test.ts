import { describe, expect, it } from 'vitest';
import {
  at,
  days,
  heartRate,
  night,
  sample,
  scoreAll,
  scoreAt,
  slept,
  workout,
} from '../../test/builders';

const deltas = (day, cause) =>
  day.reserveEvents.filter((event) => event.cause === cause).map(({ delta }) => delta);

describe('stress', () => {
  const usualDays = days(3, (day) => heartRate(70, at(day, '09:00'), 240));

  it('is 25 for a usual hour, and rises with heart rate', () => {
    const samples = [
      ...usualDays,
      ...heartRate(70, at(3, '09:00'), 60),
      ...heartRate(73, at(3, '10:00'), 60),
    ];
    const { hours, stress } = scoreAt({ samples }, at(3, '12:00'));
    expect([hours[9].stress, hours[10].stress, hours[11].stress, stress]).toEqual([
      25,
      50,
      null,
      38,
    ]);
  });

  it('leaves out a workout and the half hour after it', () => {
    const samples = [...usualDays, ...heartRate(110, at(3, '09:00'), 55)];
    expect(
      scoreAt({ samples, workouts: [workout(at(3, '09:00'), 30)] }, at(3, '12:00')).stress,
    ).toBeNull();
  });
});

describe('the reserve', () => {
  it('charges by a share of the room, for the night and then recovery', () => {
    const day = scoreAt({ sleep: [night(1)] }, at(1, '07:00'));
    expect(day.reserveEvents.map(({ kind, level }) => [kind, level])).toEqual([
      ['sleep', 75],
      ['recovery', 84],
    ]);
  });

  it('drains in full down to 25 and more gently below', () => {
    const day = scoreAt(
      { workouts: [workout(at(0, '09:00'), 187.5, { zoneMinutes: [375, 0, 0, 0, 0] })] },
      at(0, '13:00'),
    );
    expect(day.reserve).toBe(Math.round(25 / Math.E));
  });

  it('charges at most 15 for a nap', () => {
    const day = scoreAt({ sleep: [slept(at(0, '13:00'), at(0, '15:59'))] }, at(0, '16:00'));
    expect(deltas(day, 'nap')).toEqual([15]);
  });

  it('opens at the last close, and restarts at 50 after two days without a night', () => {
    const samples = days(4, (day) => sample('steps', 100, at(day + 1, '12:00')));
    const { scores } = scoreAll({ samples, sleep: [night(1)] }, at(4, '13:00'));
    const close = scores[0].reserve;
    expect(scores.map((day) => [day.reserveOpen, day.reserveRestarted])).toEqual([
      [50, true],
      [close, false],
      [close, false],
      [50, true],
    ]);
  });

  it('marks the drain of an hour without heart rate as estimated', () => {
    const { reserveEvents } = scoreAt({ sleep: [night(1)] }, at(1, '11:00'));
    const stress = reserveEvents.filter(({ kind }) => kind === 'stress');
    expect(stress.map(({ estimated }) => estimated)).toEqual([true, true, true, true]);
  });
});
