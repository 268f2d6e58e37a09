/** Added before dropping a fraction, it rounds halves up and forgives float error. */
export const HALF_UP = 0.5 + 1e-9;

export const round = (value: number): number => Math.floor(value + HALF_UP);

export const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

export function sum(values: ArrayLike<number>): number {
  let total = 0;
  for (let index = 0; index < values.length; index++) total += values[index]!;
  return total;
}

export const mean = (values: ArrayLike<number>): number => sum(values) / values.length;

/** The sum of squared distances from the mean, which a variance divides. */
export function sumOfSquares(values: readonly number[]): number {
  const centre = mean(values);
  return sum(values.map((value) => (value - centre) ** 2));
}

export function medianOfSorted(sorted: ArrayLike<number>): number {
  const { length } = sorted;
  return (sorted[(length - 1) >> 1]! + sorted[length >> 1]!) / 2;
}

/** Up to this many values sort faster by insertion than by a call to the engine's sort. */
const FEW = 24;

export function median(values: readonly number[]): number {
  if (values.length > FEW) return medianOfSorted(new Float64Array(values).sort());
  const sorted = values.slice();
  for (let next = 1; next < sorted.length; next++) {
    const value = sorted[next]!;
    let at = next;
    for (; at > 0 && sorted[at - 1]! > value; at--) sorted[at] = sorted[at - 1]!;
    sorted[at] = value;
  }
  return medianOfSorted(sorted);
}
