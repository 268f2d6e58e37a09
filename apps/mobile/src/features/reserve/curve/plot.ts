import type { CurvePoint, Span } from '@recovery/core';
import { linearScale, linePath } from '@/components/chart/scale';

/** Room for the level labels at the right. */
export const LEVELS_WIDTH = 26;
const AXIS_HEIGHT = 22;
const TOP = 6;

/** Where times and levels from 0 to 100 fall in a chart. */
export function plotOf({ start, end }: Span, width: number, height: number) {
  const right = width - LEVELS_WIDTH;
  const bottom = height - AXIS_HEIGHT;
  const x = linearScale([start, end], [0, right]);
  const y = linearScale([0, 100], [bottom, TOP]);
  const pathOf = (curve: readonly CurvePoint[]) =>
    linePath(curve.map(({ time, level }) => [x(time), y(level)]));
  return { start, end, width, height, top: TOP, right, bottom, x, y, pathOf };
}

export type Plot = ReturnType<typeof plotOf>;
