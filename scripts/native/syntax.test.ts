import { expect, test } from 'vitest';
import { faultyLines } from './syntax';

test.each([
  ['swift', 'struct A {\n  func b() {\n    print(1)\n  }\n}\n'],
  ['kotlin', 'class A {\n  fun b() {\n    println(1)\n  }\n}\n'],
])('%s with a missing brace or bracket is caught', (language, source) => {
  expect(faultyLines(language, source)).toEqual([]);
  expect(faultyLines(language, source.slice(0, -2))).not.toEqual([]);
  expect(faultyLines(language, source.replace('(1)', '(1'))).not.toEqual([]);
});
