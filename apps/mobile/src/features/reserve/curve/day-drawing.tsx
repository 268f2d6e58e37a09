import type { CurvePoint, UsualPoint } from '@recovery/core';
import { G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/theme';
import type { ReserveView } from '../use-reserve-view';
import { ClockAxis, CurveLine, LevelGrid } from './marks';
import type { Period } from './periods';
import type { Plot } from './plot';

const STRIP_HEIGHT = 4;

function Shading({ plot, periods }: { plot: Plot; periods: readonly Period[] }) {
  const colors = useColors();
  const { x, top, bottom } = plot;
  return periods.map(({ kind, start, end }) => {
    const across = { x: x(start), width: Math.max(2, x(end) - x(start)), fill: colors[kind] };
    return (
      <G key={`${kind} ${start}`}>
        <Rect {...across} y={top} height={bottom - top} fillOpacity={0.14} />
        <Rect {...across} y={bottom - STRIP_HEIGHT} height={STRIP_HEIGHT} />
      </G>
    );
  });
}

function UsualCurve({ plot, usual }: { plot: Plot; usual: readonly UsualPoint[] }) {
  const colors = useColors();
  const outline = [
    ...usual.map(({ time, high }) => ({ time, level: high })),
    ...usual.map(({ time, low }) => ({ time, level: low })).reverse(),
  ];
  return (
    <>
      <Path d={`${plot.pathOf(outline)}Z`} fill={colors.textTertiary} fillOpacity={0.16} />
      <Path d={plot.pathOf(usual)} fill="none" stroke={colors.textTertiary} strokeDasharray="4 4" />
    </>
  );
}

interface Props {
  plot: Plot;
  view: ReserveView;
  periods: readonly Period[];
  ahead?: readonly CurvePoint[];
}

/** All that stands still while the cursor moves. */
export function DayDrawing({ plot, view, periods, ahead }: Props) {
  return (
    <>
      <LevelGrid plot={plot} />
      <Shading plot={plot} periods={periods} />
      {view.usual && <UsualCurve plot={plot} usual={view.usual} />}
      {ahead && <CurveLine plot={plot} curve={ahead} dotted />}
      <CurveLine plot={plot} curve={view.curve} />
      <ClockAxis plot={plot} calendar={view.calendar} />
    </>
  );
}
