import type { HealthFileReader } from './health-file-reader';

/** A phone reads its health store, which holds all that an export would. */
export const deviceReader: HealthFileReader | null = null;
