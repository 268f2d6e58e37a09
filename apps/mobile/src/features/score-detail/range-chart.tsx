import type { AgainstUsual } from '@recovery/core';
import { type Measure, withUnit } from '@recovery/core/format';
import { Circle, Rect } from 'react-native-svg';
import { ChartFrame } from '@/components/chart/chart-frame';
import { ChartLabel } from '@/components/chart/chart-label';
import { linearScale } from '@/components/chart/scale';
import { useColors, wash, type ColorRole } from '@/theme';

interface Props {
  measure: Measure;
  reading: AgainstUsual;
  color: ColorRole;
}

const dot = 8;
const middle = 10;
const labelLine = 35;
/** The room that an end's label needs, within which "usual" is not written. */
const labelRoom = 68;

/** The day's value as a dot on its 30-day range, with the usual band and the median marked. */
export function RangeChart({ measure, reading, color }: Props) {
  const colors = useColors();
  const { today, usual, spread } = reading;
  const [lowest, highest] = [Math.min(reading.lowest, today), Math.max(reading.highest, today)];
  const [from, to] = [Math.max(lowest, usual - spread), Math.min(highest, usual + spread)];
  const say = (value: number) => withUnit(measure, value);
  const summary = `${say(today)}, on a 30-day range of ${say(lowest)} to ${say(highest)}. ${say(from)} to ${say(to)} counts as usual.`;

  return (
    <ChartFrame height={38} summary={summary}>
      {(width) => {
        const x = linearScale([lowest, highest], [dot, width - dot]);
        const hasRoom = x(usual) > labelRoom && x(usual) < width - labelRoom;
        return (
          <>
            <Rect y={middle - 2} width={width} height={4} rx={2} fill={colors.control} />
            <Rect
              x={x(from)}
              y={middle - 5}
              width={x(to) - x(from)}
              height={10}
              rx={3}
              fill={wash(colors.textTertiary, 0.38)}
            />
            <Rect x={x(usual) - 1} y={1} width={2} height={18} rx={1} fill={colors.textSecondary} />
            <Circle
              cx={x(today)}
              cy={middle}
              r={dot}
              fill={colors[color]}
              stroke={colors.card}
              strokeWidth={3}
            />
            {lowest < highest && (
              <>
                <ChartLabel x={0} y={labelLine} anchor="start">
                  {measure.format(lowest)}
                </ChartLabel>
                <ChartLabel x={width} y={labelLine} anchor="end">
                  {measure.format(highest)}
                </ChartLabel>
              </>
            )}
            {hasRoom && (
              <ChartLabel x={x(usual)} y={labelLine}>
                usual
              </ChartLabel>
            )}
          </>
        );
      }}
    </ChartFrame>
  );
}
