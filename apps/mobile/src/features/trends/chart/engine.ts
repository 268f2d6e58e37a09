import type { ComponentType } from 'react';
import type { SeriesProps } from './series-props';
import { VictorySeries } from './victory-series';

/** The chart engine, or null while it cannot draw. A phone always has it. */
export const useChartEngine = (): ComponentType<SeriesProps> | null => VictorySeries;
