import { expect, it } from 'vitest';
import { describeRange, outsideRange } from './marker-range';

it.each([
  [3.9, 3.9, 5.6, 'Range 3.9 to 5.6', undefined],
  [5.61, 3.9, 5.6, 'Range 3.9 to 5.6', 'Above range'],
  [-3, 0, null, 'Range from 0', 'Below range'],
  [0.004, null, 0.014, 'Range up to 0.014', undefined],
  [12, null, null, undefined, undefined],
])('sets %f against %s to %s', (value, refLow, refHigh, range, place) => {
  const marker = { value, refLow, refHigh };
  expect([describeRange(marker), outsideRange(marker)]).toEqual([range, place]);
});
