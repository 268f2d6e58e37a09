import type { WatchLink } from './watch-link';

export const STATE_KEY = 'watch/state';

/**
 * One end of a link between two pages of this origin, for the simulated watch. Local storage keeps
 * a message while the other page is closed, as the real link does.
 */
export function storageLink(side: 'phone' | 'watch'): WatchLink {
  const incoming = `watch/to-${side}/`;
  const outgoing = `watch/to-${side === 'phone' ? 'watch' : 'phone'}/`;
  return {
    inbox: async () =>
      Object.entries<string>(localStorage)
        .filter(([key]) => key.startsWith(incoming))
        .map(([key, json]) => ({ key, json })),
    remove: async (key) => localStorage.removeItem(key),
    send: async (json) => localStorage.setItem(outgoing + crypto.randomUUID(), json),
    setState: async (json) => localStorage.setItem(STATE_KEY, json),
    onMessage(listener) {
      const notify = ({ key, newValue }: StorageEvent) => {
        if (newValue && (key === STATE_KEY || key?.startsWith(incoming))) listener();
      };
      addEventListener('storage', notify);
      return () => removeEventListener('storage', notify);
    },
  };
}
