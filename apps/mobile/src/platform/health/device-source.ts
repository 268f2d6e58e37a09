import type { HealthSource } from './health-source';

/** This device's health store. A browser has none. */
export const deviceHealthSource = (): HealthSource | null => null;
