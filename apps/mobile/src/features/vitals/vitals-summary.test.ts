import { expect, it } from 'vitest';
import { vitalsSummary } from './vitals-summary';

const reading = (status, validDays = 30) => ({ status, validDays });
const summary = (inputs, vitals = {}) => vitalsSummary({ inputs, vitals });

it('names the vitals on each side of usual', () => {
  expect(
    summary({ rhr: reading('above'), hrv: reading('below') }, { resp: reading('above') }),
  ).toBe('Resting heart rate and breathing rate above usual\nHRV below usual');
  expect(summary({ rhr: reading('usual') })).toBe('Nothing above or below usual');
});

it('judges no vital that is still calibrating', () => {
  expect(summary({ rhr: reading('above', 13) })).toBe('Learning your usual');
  expect(summary({ rhr: reading('above', 13), hrv: reading('below') })).toBe('HRV below usual');
});
