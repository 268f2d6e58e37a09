import { describe, expect, it } from 'vitest';
import { packRecords, scoreDays } from '..';
import { examples, toTwoDecimals } from '../../test/examples';

describe('the worked examples', () => {
  it.each(examples)('$name: $about', ({ records, member, now, lastDay }) => {
    const { scores } = scoreDays({ packs: packRecords(records), member, now });
    expect(toTwoDecimals(scores.findLast((day) => day.hasRecords))).toMatchObject(lastDay);
  });
});
