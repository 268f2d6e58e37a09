import type { Member } from '@recovery/core';
import pLimit from 'p-limit';
import type { InboxMessage, WatchLink } from '@/platform/watch/watch-link';
import { readMessage, type StoredMessage, workoutMessage } from './messages';
import { type WatchRecords, workoutRecords } from './workout-records';

interface Receiver {
  member: Member;
  /** Resolves once the workout is committed. Saving an id again does not add a workout. */
  save(id: string, records: WatchRecords): Promise<unknown>;
}

const oneAtATime = pLimit(1);

async function receive(link: WatchLink, { key, json }: InboxMessage, { member, save }: Receiver) {
  const message = readMessage(workoutMessage, json);
  // What cannot be read gets no answer, so the watch keeps it for a later version of this app.
  if (message) {
    await save(message.id, workoutRecords(message, member));
    const stored: StoredMessage = { type: 'stored', id: message.id };
    await link.send(JSON.stringify(stored));
  }
  await link.remove(key);
}

/** Stores and acknowledges what is in the inbox. A workout that fails stays there for next time. */
export function receiveWorkouts(link: WatchLink, receiver: Receiver): Promise<void> {
  return oneAtATime(async () => {
    for (const message of await link.inbox()) {
      await receive(link, message, receiver).catch(console.warn);
    }
  });
}

export function emptyInbox(link: WatchLink): Promise<void> {
  return oneAtATime(async () => {
    for (const { key } of await link.inbox()) await link.remove(key);
  });
}
