import type { ChartEngine } from './series-props';
import { VictorySeries } from './victory-series';

const engine = { Series: VictorySeries };

/** The chart engine, or null while it cannot draw. A phone always has it. */
export const useChartEngine = (): ChartEngine | null => engine;
