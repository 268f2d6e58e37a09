import { expect, test } from 'vitest';
import { mayUseApp } from './access';

const expiresAt = '2027-01-10T00:00:00Z';

test.each([
  ['trial', '2027-01-09T23:59:00Z', true],
  ['trial', '2027-01-10T00:00:00Z', false],
  ['grace', '2027-01-09T23:59:00Z', true],
  ['grace', '2027-01-10T00:00:00Z', false],
  ['active', '2027-01-12T23:59:00Z', true],
  ['active', '2027-01-13T00:00:00Z', false],
  ['expired', '2027-01-01T00:00:00Z', false],
])('a %s term that ends on 10 January, at %s, gives access: %s', (status, now, expected) => {
  expect(mayUseApp({ status, expiresAt }, Date.parse(now))).toBe(expected);
});

test('no entitlement gives no access', () => {
  expect(mayUseApp(null, 0)).toBe(false);
});
