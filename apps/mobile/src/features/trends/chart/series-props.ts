import type { ComponentType } from 'react';

/** A line with a dot for each value and a dashed average, to be drawn over a chart's grid. */
export interface SeriesProps {
  /** Null is a gap. */
  values: (number | null)[];
  average: number;
  /** The values at the bottom and the top of the plot. */
  domain: [number, number];
  /** Between the chart's edges and the plot. */
  padding: { left: number; right: number; top: number; bottom: number };
  color: string;
  averageColor: string;
}

export interface ChartEngine {
  Series: ComponentType<SeriesProps>;
}

export const LINE_WIDTH = 2;
export const DOT_RADIUS = 3;
export const DASH = [6, 5];
