import { DAY } from '@recovery/core';
import type { HealthChanges } from '../health-source';
import type { Feed } from './feeds';
import { EVERYTHING, type HealthKit } from './library';

const PAGE_SIZE = 5000;

/** By HealthKit type. A type has no anchor for as long as it has never shown a sample. */
type Anchors = Record<string, string | undefined>;
type FeedChanges = Omit<HealthChanges, 'cursor'> & { anchor: string | undefined };

const NOTHING = { changed: [], staleIds: [], hasMore: false, expired: false };

/**
 * HealthKit cannot be asked for its present anchor, so this takes the one after the newest
 * samples. A denied type looks empty; once it shows a sample, its whole history is new to us.
 */
async function startFollowing(kit: HealthKit, feed: Feed): Promise<FeedChanges> {
  const [newest] = await feed.read(kit, { limit: 1 });
  if (!newest) return { ...NOTHING, anchor: undefined };
  const filter = { date: { startDate: new Date(newest.start - DAY) } };
  const { newAnchor } = await feed.follow(kit, { limit: EVERYTHING, filter });
  return { ...NOTHING, anchor: newAnchor, expired: true };
}

async function nextPage(kit: HealthKit, feed: Feed, anchor: string): Promise<FeedChanges> {
  const { samples, deletedSamples, newAnchor } = await feed.follow(kit, {
    limit: PAGE_SIZE,
    anchor,
  });
  const count = samples.length + deletedSamples.length;
  return {
    changed: samples.map(({ startDate, endDate }) => ({ start: +startDate, end: +endDate })),
    staleIds: deletedSamples.map(({ uuid }) => uuid),
    hasMore: count >= PAGE_SIZE,
    expired: false,
    // An empty page can mean that access is switched off. Staying put keeps what it hides.
    anchor: count > 0 ? newAnchor : anchor,
  };
}

export async function readChanges(
  kit: HealthKit,
  feeds: Feed[],
  cursor: string | null,
): Promise<HealthChanges> {
  const anchors: Anchors = JSON.parse(cursor ?? '{}');
  const pages: FeedChanges[] = [];
  for (const feed of feeds) {
    const anchor = anchors[feed.identifier];
    const page = await (anchor ? nextPage(kit, feed, anchor) : startFollowing(kit, feed));
    anchors[feed.identifier] = page.anchor;
    pages.push(page);
  }
  return {
    changed: pages.flatMap(({ changed }) => changed),
    staleIds: pages.flatMap(({ staleIds }) => staleIds),
    hasMore: pages.some(({ hasMore }) => hasMore),
    expired: cursor !== null && pages.some(({ expired }) => expired),
    cursor: JSON.stringify(anchors),
  };
}
