import { MINUTE } from '@recovery/core';
import { Circle, Line, Path } from 'react-native-svg';
import { ChartLabel } from '@/components/chart/chart-label';
import { linearScale, linePath } from '@/components/chart/scale';
import { useColors } from '@/theme';
import type { NightPulse } from './night-pulse';

export const PULSE_HEIGHT = 84;
/** A steadier pulse than this is not stretched to look restless. */
const LEAST_RANGE = 12;

const ceilingOf = ({ lowest, highest }: NightPulse) => Math.max(highest, lowest + LEAST_RANGE);

export const pulseScale = (pulse: NightPulse, top: number) =>
  linearScale([pulse.lowest, ceilingOf(pulse)], [top + PULSE_HEIGHT - 10, top + 20]);

interface Props {
  pulse: NightPulse;
  bedtime: number;
  top: number;
  x: (instant: number) => number;
}

export function PulseLine({ pulse, bedtime, top, x }: Props) {
  const colors = useColors();
  const y = pulseScale(pulse, top);
  const { byMinute, lowest, lowestAt } = pulse;
  // A reading holds for some minutes. Leaving out the repeats joins the readings without steps.
  const points = byMinute.flatMap((bpm, minute) => {
    if (bpm === null) return [null];
    const held = bpm === byMinute[minute - 1] && typeof byMinute[minute + 1] === 'number';
    return held ? [] : [[x(bedtime + minute * MINUTE), y(bpm)] as const];
  });
  const across = { x1: x(bedtime), x2: x(bedtime + byMinute.length * MINUTE) };
  return (
    <>
      {[ceilingOf(pulse), lowest].map((bpm) => (
        <Line key={bpm} {...across} y1={y(bpm)} y2={y(bpm)} stroke={colors.divider} />
      ))}
      {[ceilingOf(pulse), lowest].map((bpm) => (
        <ChartLabel key={bpm} x={0} y={y(bpm) + 4} anchor="start">
          {bpm}
        </ChartLabel>
      ))}
      <ChartLabel
        x={0}
        y={(y(lowest) + y(ceilingOf(pulse))) / 2 + 4}
        anchor="start"
        color="textSecondary"
      >
        bpm
      </ChartLabel>
      <Path
        d={linePath(points)}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={x(lowestAt)}
        cy={y(lowest)}
        r={3.5}
        fill={colors.card}
        stroke={colors.text}
        strokeWidth={1.5}
      />
    </>
  );
}
