/** The wait after this many failures in a row: `first`, doubling each time up to `longest`. */
export const backoffMs = (failures: number, first: number, longest: number): number =>
  Math.min(first * 2 ** (failures - 1), longest);
