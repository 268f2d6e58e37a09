// Runs inside the Hermes VM, which has `print` and is given `CASES` by the test.
import { decodePack, encodePack, packRecords, scoreDays } from '../src';

for (const { records, member, now } of CASES) {
  const packs = packRecords(records).map(encodePack).map(decodePack);
  const scores = scoreDays({ packs, member, now }).scores.filter((day) => day.hasRecords);
  print(JSON.stringify(scores[scores.length - 1]));
}
