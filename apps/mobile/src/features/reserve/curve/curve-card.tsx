import { type CurvePoint, MINUTE, MINUTES_PER_DAY } from '@recovery/core';
import { formatDuration } from '@recovery/core/format';
import { memo, useState } from 'react';
import { Line } from 'react-native-svg';
import { Card } from '@/components/card';
import { ScrubbedChart } from '@/components/chart/scrubbed-chart';
import { Legend } from '@/components/legend';
import { Text } from '@/components/text';
import { useColors } from '@/theme';
import type { ReserveView } from '../use-reserve-view';
import { DayDrawing } from './day-drawing';
import { CurveDot } from './marks';
import { periodsOf } from './periods';
import { LEVELS_WIDTH, plotOf } from './plot';
import { daySummary, type DayTrace, readout } from './readout';

const HEIGHT = 220;
const KEY_STEP_MINUTES = 15;
const shadeLabels = { sleep: 'Sleep', strain: 'Workout', stress: 'Stressful hour' };

const Drawing = memo(function Drawing({ trace, width }: { trace: DayTrace; width: number }) {
  return <DayDrawing {...trace} plot={plotOf(trace.view.score, width, HEIGHT)} />;
});

function ScrubbedCurve({ trace }: { trace: DayTrace }) {
  const colors = useColors();
  const { score, until } = trace.view;
  const [minute, setMinute] = useState<number | null>(null);
  const time = minute === null ? until : score.start + minute * MINUTE;
  const { level, ...words } = readout(trace, time);

  function draw(width: number) {
    const plot = plotOf(score, width, HEIGHT);
    const x = plot.x(time);
    return (
      <>
        <Drawing trace={trace} width={width} />
        {minute !== null && <Line x1={x} x2={x} y1={0} y2={plot.bottom} stroke={colors.text} />}
        {level !== null && <CurveDot plot={plot} at={{ time, level }} />}
      </>
    );
  }

  return (
    <ScrubbedChart
      name="reserve"
      readout={words}
      height={HEIGHT}
      summary={daySummary(trace)}
      label="Time of day"
      min={0}
      max={(score.end - score.start) / MINUTE}
      step={KEY_STEP_MINUTES}
      value={Math.floor((time - score.start) / MINUTE)}
      onChange={setMinute}
      inset={{ right: LEVELS_WIDTH }}
    >
      {draw}
    </ScrubbedChart>
  );
}

/** The day's curve over the usual one. `ahead` continues it to bedtime. */
export function CurveCard({ view, ahead }: { view: ReserveView; ahead?: readonly CurvePoint[] }) {
  const periods = periodsOf(view);
  const shaded = [...new Set(periods.map(({ kind }) => kind))];
  const length = (view.score.end - view.score.start) / MINUTE;
  return (
    <Card>
      <ScrubbedCurve trace={{ view, periods, ahead }} />
      <Legend
        items={[
          ...shaded.map((kind) => ({ label: shadeLabels[kind], color: kind })),
          ...(view.usual ? [{ label: 'Usual', color: 'textTertiary' as const }] : []),
        ]}
      />
      {length !== MINUTES_PER_DAY && (
        <Text variant="caption">
          {`The clock changed, so this day has ${formatDuration(length)}.`}
        </Text>
      )}
    </Card>
  );
}
