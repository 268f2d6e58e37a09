import type { Glance } from './glance';

/** Hands the home screen widget its glances, oldest first. A browser has no widget. */
export const showOnWidget: (glances: Glance[]) => Promise<void> = async () => {};
