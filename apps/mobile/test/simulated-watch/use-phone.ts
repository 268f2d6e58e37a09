import { useEffect, useState } from 'react';
import {
  readMessage,
  stateMessage,
  storedMessage,
  type WorkoutMessage,
} from '@/features/watch/messages';
import { STATE_KEY, storageLink } from '@/platform/watch/storage-link';

const OUTBOX = 'simulated-watch/outbox/';
const link = storageLink('watch');

const keptWorkouts = () =>
  Object.entries<string>(localStorage).flatMap(([key, json]) =>
    key.startsWith(OUTBOX) ? json : [],
  );

const snapshot = () => ({
  state: readMessage(stateMessage, localStorage.getItem(STATE_KEY) ?? ''),
  waiting: keptWorkouts().length,
});

async function forgetStored(): Promise<void> {
  for (const { key, json } of await link.inbox()) {
    const stored = readMessage(storedMessage, json);
    if (stored) localStorage.removeItem(OUTBOX + stored.id);
    await link.remove(key);
  }
}

/** The twin of PhoneLink.swift: a workout is kept, and sent at each launch, until it is stored. */
export function usePhone() {
  const [phone, setPhone] = useState(snapshot);

  useEffect(() => {
    const listen = () => forgetStored().then(() => setPhone(snapshot()));
    void listen().then(() => keptWorkouts().forEach(link.send));
    return link.onMessage(listen);
  }, []);

  function keep(workout: WorkoutMessage) {
    const json = JSON.stringify(workout);
    localStorage.setItem(OUTBOX + workout.id, json);
    void link.send(json);
    setPhone(snapshot());
  }

  return { ...phone, keep };
}
