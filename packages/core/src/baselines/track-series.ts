import type { SeriesWindow } from '../model/day-score';
import type { Track } from '../records/tracks';
import { defineSeries, type KnownSeries, type Metric } from './series';

const defined = new WeakMap<Track, Partial<Record<SeriesWindow, KnownSeries>>>();

/** The series of one track in one window. Defined once, since its key is looked up every day. */
export function trackSeries(metric: Metric, rank: number, window: SeriesWindow, track: Track) {
  let ofTrack = defined.get(track);
  if (!ofTrack) defined.set(track, (ofTrack = {}));
  const { method, source } = track;
  return (ofTrack[window] ??= defineSeries(metric, rank, { window, method, source }));
}
