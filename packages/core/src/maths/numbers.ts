/** Rounds halves up, forgiving float error. */
export const round = (value: number): number => Math.floor(value + 0.5 + 1e-9);

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export function sum(values: ArrayLike<number>): number {
  let total = 0;
  for (let index = 0; index < values.length; index++) total += values[index]!;
  return total;
}

export const mean = (values: ArrayLike<number>): number => sum(values) / values.length;

export function medianOfSorted(sorted: ArrayLike<number>): number {
  const { length } = sorted;
  return (sorted[(length - 1) >> 1]! + sorted[length >> 1]!) / 2;
}

export const median = (values: ArrayLike<number>): number =>
  medianOfSorted(values.length < 3 ? values : new Float64Array(values).sort());
