import type { DebtOutlook } from '@recovery/core';
import { formatDuration } from '@recovery/core/format';
import { Rect } from 'react-native-svg';
import { ChartFrame } from '@/components/chart/chart-frame';
import { ChartLabel } from '@/components/chart/chart-label';
import { formatDate, formatLongDate } from '@/components/dates';
import { useCramped } from '@/components/use-cramped';
import { useColors } from '@/theme';
import { FigureLine } from '../figure-line';

const LINE = 13;
const TALLEST = 88;
const LEAST_HEIGHT = 3;
const AXIS_HEIGHT = 36;
/** A narrower column has its hours over its minutes. */
const ONE_LINE_WIDTH = 52;

interface ColumnProps {
  date: string;
  debt: number;
  clears: boolean;
  height: number;
  floor: number;
  left: number;
  width: number;
}

function DayColumn({ date, debt, clears, height, floor, left, width }: ColumnProps) {
  const colors = useColors();
  const middle = left + width / 2;
  const bar = Math.min(32, width - 12);
  const label = clears ? 'Clear' : formatDuration(debt);
  const lines = width < ONE_LINE_WIDTH ? label.split(' ').reverse() : [label];
  const empty = clears ? 'accent' : 'divider';
  return (
    <>
      <Rect
        x={middle - bar / 2}
        y={floor - height}
        width={bar}
        height={height}
        rx={Math.min(5, height / 2)}
        fill={colors[debt > 0 ? 'sleep' : empty]}
      />
      {lines.map((line, above) => (
        <ChartLabel
          key={line}
          x={middle}
          y={floor - height - 6 - above * LINE}
          color={clears ? 'accent' : 'text'}
        >
          {line}
        </ChartLabel>
      ))}
      <ChartLabel x={middle} y={floor + 17} color="textSecondary">
        {formatDate(date, 'EEE')}
      </ChartLabel>
      <ChartLabel x={middle} y={floor + 32}>
        {formatDate(date, 'd')}
      </ChartLabel>
    </>
  );
}

/** The debt on each of the coming seven days. Large text gets it as a list. */
export function OutlookChart({ outlook: { days, clearsOn } }: { outlook: DebtOutlook }) {
  if (useCramped()) {
    return days.map(({ date, debt }) => (
      <FigureLine key={date} name={formatDate(date, 'EEE d')} figure={formatDuration(debt)} />
    ));
  }

  const highest = Math.max(...days.map(({ debt }) => debt));
  // A minute is at most a point high, so that a small debt looks small.
  const heightOf = (debt: number) => Math.max(LEAST_HEIGHT, debt * Math.min(1, TALLEST / highest));
  const floor = heightOf(highest) + 6 + (highest > 60 ? 2 : 1) * LINE;
  const summary = days
    .map(({ date, debt }) => `${formatLongDate(date)} ${formatDuration(debt)}`)
    .join(', ');
  return (
    <ChartFrame height={floor + AXIS_HEIGHT} summary={`Debt ahead: ${summary}`}>
      {(width) =>
        days.map(({ date, debt }, index) => (
          <DayColumn
            key={date}
            {...{ date, debt, floor }}
            clears={date === clearsOn}
            height={heightOf(debt)}
            left={(index * width) / days.length}
            width={width / days.length}
          />
        ))
      }
    </ChartFrame>
  );
}
