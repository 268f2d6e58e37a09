import { describe, expect, it } from 'vitest';
import { DAY, decodePack, encodePack, mergePacks, PackBuilder, packRecords, unpack } from '..';
import { at, heartRate, sample, slept, workout } from '../../test/builders';
import { forMessyMembers, mapRecords } from '../../test/messy-member';

describe('day packs', () => {
  it('count what they leave out', () => {
    const builder = new PackBuilder().add({
      samples: [
        ...[3, 400, 2.9, 401, NaN, 3].map((value) => sample('hrv', value, at(0))),
        ...[24, 25, 130, 131].map((value) => sample('rhr', value, at(0))),
        ...[24, 25, 230, 231].map((value) => sample('hr', value, at(0))),
      ],
      sleep: [slept(at(0), at(0)), slept(at(0), at(0) + 46 * DAY)],
      workouts: [workout(at(0), 0)],
    });
    expect(unpack(builder.finish()).samples).toHaveLength(6);
    expect(builder.leftOut).toEqual({ repeated: 1, implausible: 7, noLength: 2, tooLong: 1 });
  });

  it('take HRV without a method for SDNN', () => {
    const samples = [sample('hrv', 50, at(0)), sample('hrv', 50, at(0), { method: 'sdnn' })];
    expect(unpack(packRecords({ samples })).samples).toHaveLength(1);
  });

  it('come back from storage unchanged', () =>
    forMessyMembers(({ records }) => {
      const packs = packRecords(records);
      expect(packs.map(encodePack).map(decodePack)).toEqual(packs);
    }, 10));

  it('store a heart rate reading in five bytes, and notice a cut-off day', () => {
    const stored = encodePack(packRecords({ samples: heartRate(60, at(0), 1440) })[0]);
    expect(stored.readings).toHaveLength(1440 * 5);
    expect(() => decodePack({ ...stored, readings: stored.readings.slice(1) })).toThrow('cut off');
  });

  it('merge into the packs of all their records', () =>
    forMessyMembers(({ records }) => {
      const without = (third) =>
        packRecords(mapRecords(records, (list) => list.filter((_, index) => index % 3 !== third)));
      expect(mergePacks([...without(0), ...without(1)])).toEqual(packRecords(records));
    }, 10));
});
