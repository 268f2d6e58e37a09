import type { DebtOutlook } from '@recovery/core';
import { G, Rect } from 'react-native-svg';
import { ChartFrame } from '@/components/chart/chart-frame';
import { ChartLabel } from '@/components/chart/chart-label';
import { formatDate, formatDuration, formatLongDate } from '@/components/format';
import { useColors } from '@/theme';
import { FigureLine } from '../figure-line';
import { useCramped } from '../use-cramped';

const TOP = 18;
const FLOOR = 108;
const HEIGHT = FLOOR + 36;
/** A debt under an hour is not stretched to look large. */
const LEAST_SCALE = 60;
const LETTER_WIDTH = 6.4;

/** The debt on each of the coming seven days. Large text gets it as a list. */
export function OutlookChart({ outlook: { days, clearsOn } }: { outlook: DebtOutlook }) {
  const colors = useColors();
  if (useCramped()) {
    return days.map(({ date, debt }) => (
      <FigureLine key={date} name={formatDate(date, 'EEE d')} figure={formatDuration(debt)} />
    ));
  }

  const scale = Math.max(LEAST_SCALE, ...days.map(({ debt }) => debt));
  const summary = days
    .map(({ date, debt }) => `${formatLongDate(date)} ${formatDuration(debt)}`)
    .join(', ');
  return (
    <ChartFrame height={HEIGHT} summary={`Debt ahead: ${summary}`} testID="outlook-chart">
      {(width) => {
        const slot = width / days.length;
        const bar = Math.min(32, slot - 12);
        const tight = formatDuration(scale).length * LETTER_WIDTH > slot + 4;
        return days.map(({ date, debt }, index) => {
          const middle = (index + 0.5) * slot;
          const height = Math.max(3, ((FLOOR - TOP) * debt) / scale);
          const clears = date === clearsOn;
          const label = tight
            ? formatDuration(debt).replace(/ (\d+)m/, '$1')
            : formatDuration(debt);
          return (
            <G key={date}>
              <Rect
                x={middle - bar / 2}
                y={FLOOR - height}
                width={bar}
                height={height}
                rx={Math.min(5, height / 2)}
                fill={colors[debt > 0 ? 'sleep' : clears ? 'accent' : 'divider']}
              />
              <ChartLabel x={middle} y={FLOOR - height - 6} color={clears ? 'accent' : 'text'}>
                {clears ? 'Clear' : label}
              </ChartLabel>
              <ChartLabel x={middle} y={FLOOR + 17} color="textSecondary">
                {formatDate(date, 'EEE')}
              </ChartLabel>
              <ChartLabel x={middle} y={FLOOR + 32}>
                {formatDate(date, 'd')}
              </ChartLabel>
            </G>
          );
        });
      }}
    </ChartFrame>
  );
}
