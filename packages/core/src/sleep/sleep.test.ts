import { describe, expect, it } from 'vitest';
import { at, days, night, sample, scoreAt, slept } from '../../test/builders';

const sleepOf = (sleep, member) => scoreAt({ sleep }, at(1, '23:00'), member);

describe('a night', () => {
  it('counts each instant once, awake before deep before in bed', () => {
    const { sleep } = sleepOf([
      slept(at(0, '23:00'), at(1, '07:00'), 'inBed'),
      slept(at(1, '00:00'), at(1, '06:00'), 'light'),
      slept(at(1, '01:00'), at(1, '02:00'), 'deep'),
      slept(at(1, '01:30'), at(1, '02:30'), 'awake'),
    ]);
    expect(sleep).toMatchObject({ asleep: 300, inBed: 480, deep: 30, light: 270, awake: 60 });
    expect(sleep.efficiency).toBe(300 / 480);
  });

  it('joins across a long waking, but leaves a late doze as a nap', () => {
    const { sleep, napMin } = sleepOf([
      slept(at(0, '23:00'), at(1, '02:00')),
      slept(at(1, '05:00'), at(1, '07:00')),
      slept(at(1, '08:01'), at(1, '09:00')),
    ]);
    expect([sleep.asleep, napMin]).toEqual([300, 59]);
  });

  it('prefers stages only from a source that saw three quarters of it', () => {
    const withRing = (minutes) => sleepOf([night(1, 480), night(1, minutes, 'light', 'Ring')]);
    expect(withRing(360).sleep.source).toBe('Ring');
    expect(withRing(359).sleep.source).toBe('Watch');
  });

  it('is estimated from time in bed when nothing was measured', () => {
    expect(sleepOf([night(1, 500, 'inBed')]).sleep).toMatchObject({
      kind: 'estimated',
      asleep: 500,
      efficiency: null,
    });
  });

  it('can be short only if it starts early', () => {
    expect(sleepOf([slept(at(1, '05:59'), at(1, '07:00'))]).sleep.asleep).toBe(61);
    expect(sleepOf([slept(at(1, '06:00'), at(1, '08:59'))]).sleep).toBeNull();
    expect(sleepOf([slept(at(1, '12:00'), at(1, '15:00'))]).sleep.asleep).toBe(180);
  });
});

describe('the week', () => {
  it('owes each short night, is repaid by no long one, and lists missing nights', () => {
    const sleep = [...days(20, night), night(20, 400), night(21, 600), night(23, 450)];
    const { sleepDebtMin, debtNights } = scoreAt({ sleep }, at(23, '12:00'));
    expect(sleepDebtMin).toBe(110);
    expect(debtNights.map(({ asleep }) => asleep)).toEqual([480, 480, 480, 400, 600, null, 450]);
  });

  it('compares each night with its own kind', () => {
    const sleep = days(20, (day) => (day % 2 ? night(day, 330) : night(day, 500, 'inBed')));
    expect(scoreAt({ sleep }, at(19, '12:00'))).toMatchObject({ sleepDebtMin: 0, validDays: 20 });
  });

  it('sees bedtimes either side of midnight as close together', () => {
    const sleep = [night(1, 430), night(2, 410), night(3, 430), night(4, 410)];
    expect(scoreAt({ sleep }, at(4, '12:00')).bedtimeConsistency).toBe(92);
  });
});

describe('a correction', () => {
  const corrected = (correction, records = {}) =>
    scoreAt({ sleep: days(15, night), ...records }, at(14, '20:00'), {
      corrections: { '2026-03-15': correction },
    });

  it("takes another device's record", () => {
    const sleep = [night(14), night(14, 300, 'asleep', 'Ring')];
    expect(corrected({ kind: 'adjust', source: 'Ring' }, { sleep }).sleep.asleep).toBe(300);
  });

  it('trims the night, and extends it as unstaged sleep', () => {
    const change = { kind: 'adjust', bedtime: at(14, '00:00'), wake: at(14, '07:30') };
    expect(corrected(change, { sleep: [night(14, 480, 'light')] }).sleep).toMatchObject({
      asleep: 450,
      light: 420,
      unstaged: 30,
    });
  });

  it('extends a night in bed as time in bed', () => {
    const sleep = [night(14, 480, 'inBed')];
    expect(corrected({ kind: 'adjust', wake: at(14, '07:30') }, { sleep }).sleep).toMatchObject({
      asleep: 510,
      kind: 'estimated',
    });
  });

  it('does not count a nap again once the night covers it', () => {
    const sleep = [night(14), slept(at(14, '08:30'), at(14, '09:00'))];
    expect(corrected({ kind: 'adjust', wake: at(14, '09:00') }, { sleep }).napMin).toBe(0);
  });

  it('can ignore the night', () => {
    expect(corrected({ kind: 'ignore' })).toMatchObject({ sleep: null, sleepDebtMin: 0 });
  });

  it('scores "I was awake" as a full shortfall with no charge, outside the baseline', () => {
    const day = corrected({ kind: 'awake' }, { samples: [sample('hrv', 50, at(14, '11:30'))] });
    expect(day.sleepDebtMin).toBe(480);
    expect(day.inputs.sleep).toMatchObject({ today: 0, usual: 480, validDays: 14, lowest: 480 });
    expect(day.inputs.hrv.window).toBe('allDay');
    expect(day.reserveEvents.filter(({ kind }) => kind === 'sleep')).toEqual([]);
  });
});
