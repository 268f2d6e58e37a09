import { expect, it } from 'vitest';
import { numberReadings } from './decimal';

it.each([
  ['12', [12]],
  [' 5,4 ', [5.4]],
  ['.5', [0.5]],
  ['0,125', [0.125]],
  ['−2,5', [-2.5]],
  ['1e-05', [0.00001]],
  ['1 200', [1200]],
  ['１０．７', [10.7]],
  ['1,234.5', [1234.5]],
  ['1.234,5', [1234.5]],
  ['1,250', [1.25, 1250]],
  ['', []],
  ['1,2,3', []],
  ['0x10', []],
  ['1e999', []],
])('reads "%s" as %j', (text, readings) => expect(numberReadings(text)).toEqual(readings));
