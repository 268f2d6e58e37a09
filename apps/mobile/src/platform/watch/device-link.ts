import type { WatchLink } from './watch-link';

/** Android has no watch app, so its watches' workouts come through the health store. */
export const watchLink: WatchLink | null = null;
