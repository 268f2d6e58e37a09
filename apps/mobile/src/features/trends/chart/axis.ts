import type { Trend } from '../trend';

const MOST_STEPS = 4;
const DECIMAL_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1e3, 2e3, 5e3, 1e4, 2e4, 5e4];
const HOUR_STEPS = [30, 60, 120, 240];

/** Round values for the grid, from one at or below the lowest to one at or above the highest. */
export function valueTicks({ metric, values }: Trend): number[] {
  if (metric === 'recovery' || metric === 'strain') return [0, 25, 50, 75, 100];
  const low = metric === 'steps' ? 0 : Math.min(...values);
  const high = Math.max(...values);
  const steps = metric === 'sleep' ? HOUR_STEPS : DECIMAL_STEPS;
  const step =
    steps.find((size) => high - low <= size * MOST_STEPS) ?? Math.ceil(high / MOST_STEPS);
  const first = Math.floor(low / step);
  const count = Math.max(1, Math.ceil(high / step) - first);
  return Array.from({ length: count + 1 }, (_, index) => (first + index) * step);
}
