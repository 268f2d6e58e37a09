import { measures, plural, withUnit } from '@recovery/core/format';
import { Circle, G, Line, Path } from 'react-native-svg';
import { ChartFrame } from '@/components/chart/chart-frame';
import { ChartLabel } from '@/components/chart/chart-label';
import { linearScale, linePath } from '@/components/chart/scale';
import { formatDate } from '@/components/dates';
import { useColors } from '@/theme';
import { metrics, type Trend } from '../trend';
import { valueTicks } from './axis';
import { useChartEngine } from './engine';
import { DASH, DOT_RADIUS, LINE_WIDTH, type SeriesProps } from './series-props';

const HEIGHT = 240;
const LETTER_WIDTH = 6.5;
const DATE_WIDTH = 44;

function scalesOf({ values, domain, padding }: SeriesProps, width: number) {
  return {
    x: linearScale([0, values.length - 1], [padding.left, width - padding.right]),
    y: linearScale(domain, [HEIGHT - padding.bottom, padding.top]),
  };
}

/** The same picture as the engine's, for as long as that cannot draw. */
function SvgSeries({ series, width }: { series: SeriesProps; width: number }) {
  const { values, average, color, averageColor } = series;
  const { x, y } = scalesOf(series, width);
  const points = values.map((value, index) =>
    value === null ? null : ([x(index), y(value)] as const),
  );
  return (
    <G testID="trend-svg">
      <Line
        x1={x(0)}
        x2={x(values.length - 1)}
        y1={y(average)}
        y2={y(average)}
        stroke={averageColor}
        strokeWidth={1.5}
        strokeDasharray={DASH}
      />
      <Path
        d={linePath(points)}
        fill="none"
        stroke={color}
        strokeWidth={LINE_WIDTH}
        strokeLinejoin="round"
      />
      {points.map(
        (at, index) =>
          at && <Circle key={index} cx={at[0]} cy={at[1]} r={DOT_RADIUS} fill={color} />,
      )}
    </G>
  );
}

export function TrendChart({ trend }: { trend: Trend }) {
  const colors = useColors();
  const engine = useChartEngine();
  const { metric, days, values, average } = trend;
  const measure = measures[metric];
  const ticks = valueTicks(trend);
  const longestTick = Math.max(...ticks.map((tick) => measure.format(tick).length));
  const series: SeriesProps = {
    values: days.map(({ value }) => value),
    average,
    domain: [ticks[0]!, ticks.at(-1)!],
    padding: { left: 6, right: 10 + longestTick * LETTER_WIDTH, top: 8, bottom: 26 },
    color: colors[metrics[metric].color],
    averageColor: colors.textSecondary,
  };
  const last = days.length - 1;
  const dateTicks = [
    { index: last, anchor: 'end' },
    { index: 0, anchor: 'start' },
    { index: last >> 1, anchor: 'middle' },
  ] as const;

  function draw(width: number) {
    const { x, y } = scalesOf(series, width);
    return (
      <>
        {ticks.map((tick) => (
          <G key={tick}>
            <Line x1={x(0)} x2={x(last)} y1={y(tick)} y2={y(tick)} stroke={colors.divider} />
            <ChartLabel x={width} y={y(tick) + 4} anchor="end">
              {measure.format(tick)}
            </ChartLabel>
          </G>
        ))}
        {dateTicks
          .slice(0, Math.max(1, Math.floor((x(last) - x(0)) / DATE_WIDTH)))
          .map(({ index, anchor }) => (
            <ChartLabel key={index} x={x(index)} y={HEIGHT - 4} anchor={anchor}>
              {formatDate(days[index]!.date, 'd MMM')}
            </ChartLabel>
          ))}
        {!engine && <SvgSeries series={series} width={width} />}
      </>
    );
  }

  return (
    <ChartFrame
      height={HEIGHT}
      testID="trend-chart"
      summary={`${measure.title} over ${days.length} days: ${plural(values.length, 'point')} and a dashed average at ${withUnit(measure, average)}.`}
      overlay={engine && <engine.Series {...series} />}
    >
      {draw}
    </ChartFrame>
  );
}
