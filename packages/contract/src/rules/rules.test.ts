import { expect, test } from 'vitest';
import { hasAccess, judgeAge, localTerm } from '.';

test.each([
  [2008, 'adult'],
  [2009, 'turns-18'],
  [2010, 'too-young'],
  [2028, 'not-a-birth-year'],
  [90, 'not-a-birth-year'],
  [1990.5, 'not-a-birth-year'],
  [NaN, 'not-a-birth-year'],
])('in 2027, a birth year of %s is %s', (year, verdict) => {
  expect(judgeAge(year, 2027)).toBe(verdict);
});

const now = Date.parse('2027-01-01T00:00:00Z');

test('a first local purchase is a trial of seven days, and a later one a whole period', () => {
  expect(localTerm('annual', false, now)).toEqual({
    status: 'trial',
    expiresAt: '2027-01-08T00:00:00.000Z',
  });
  expect(localTerm('annual', true, now)).toEqual({
    status: 'active',
    expiresAt: '2028-01-01T00:00:00.000Z',
  });
});

test('access ends at the expiry, or earlier if the store says so', () => {
  const term = { status: 'grace', expiresAt: '2027-01-01T00:00:00Z' } as const;
  expect(hasAccess(term, now - 1)).toBe(true);
  expect(hasAccess(term, now)).toBe(false);
  expect(hasAccess({ ...term, status: 'expired' }, now - 1)).toBe(false);
  expect(hasAccess(null, now)).toBe(false);
});
