import { compareNames } from '../maths/compare';
import { firstAtLeast } from '../maths/search';
import type { DayPack } from './day-pack';
import type { SampleKind, SampleType } from './records';
import { SAMPLE_TYPES } from './records';

/** The samples of one kind across packs, in order of start. */
export interface Track extends SampleKind {
  starts: number[];
  ends: number[];
  values: number[];
  /** The greatest length of any sample. */
  longest: number;
}

export type Tracks = Record<SampleType, Track[]>;

/** Joins up the samples that end by `now`. Heart rate, the bulk of them, stays in its packs. */
export function tracksOf(packs: readonly DayPack[], now: number): Tracks {
  const tracks = Object.fromEntries(SAMPLE_TYPES.map((type) => [type, [] as Track[]])) as Tracks;
  for (const { runs } of packs) {
    for (const { type, source, method, provisional, starts, ends, values } of runs) {
      if (type === 'hr') continue;
      let track = tracks[type].find(
        (known) =>
          known.source === source && known.method === method && known.provisional === provisional,
      );
      if (!track) {
        track = { type, source, method, provisional, starts: [], ends: [], values: [], longest: 0 };
        tracks[type].push(track);
      }
      for (let at = 0; at < starts.length; at++) {
        if (ends[at]! > now) continue;
        track.starts.push(starts[at]!);
        track.ends.push(ends[at]!);
        track.values.push(values[at]!);
        track.longest = Math.max(track.longest, ends[at]! - starts[at]!);
      }
    }
  }
  for (const type of SAMPLE_TYPES) tracks[type].sort((a, b) => compareNames(a.source, b.source));
  return tracks;
}

/** The indexes of the samples that start from `start` up to, not including, `end`. */
export function indexesIn(track: Track, start: number, end: number) {
  return { first: firstAtLeast(track.starts, start), after: firstAtLeast(track.starts, end) };
}
