import { DashPathEffect, Line as Rule, vec } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { CartesianChart, Line, Scatter } from 'victory-native';
import { DASH, DOT_RADIUS, LINE_WIDTH, type SeriesProps } from './series-props';

const hidden = { lineWidth: 0 };

export function VictorySeries({
  values,
  average,
  domain,
  padding,
  color,
  averageColor,
}: SeriesProps) {
  return (
    <View aria-hidden style={styles.layer} testID="trend-canvas">
      <GestureHandlerRootView style={styles.fill}>
        <CartesianChart
          data={values.map((value, index) => ({ index, value }))}
          xKey="index"
          yKeys={['value']}
          domain={{ x: [0, values.length - 1], y: domain }}
          padding={padding}
          xAxis={hidden}
          yAxis={[hidden]}
          // Outside the clipped area, so that the first and last dots are whole.
          renderOutside={({ points, chartBounds, yScale }) => (
            <>
              <Rule
                p1={vec(chartBounds.left, yScale(average))}
                p2={vec(chartBounds.right, yScale(average))}
                color={averageColor}
                strokeWidth={1.5}
              >
                <DashPathEffect intervals={DASH} />
              </Rule>
              <Line
                points={points.value}
                color={color}
                strokeWidth={LINE_WIDTH}
                strokeJoin="round"
              />
              <Scatter points={points.value} color={color} radius={DOT_RADIUS} />
            </>
          )}
        >
          {() => null}
        </CartesianChart>
      </GestureHandlerRootView>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  fill: { flex: 1 },
});
