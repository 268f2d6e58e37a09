/** An open-ended bound as a number that every SQLite driver can bind. */
export const finite = (bound: number): number =>
  Math.max(Number.MIN_SAFE_INTEGER, Math.min(Number.MAX_SAFE_INTEGER, bound));
