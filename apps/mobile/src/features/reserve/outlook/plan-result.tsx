import { type DayPlan, type DayScore, planSpan } from '@recovery/core';
import { ChartFrame } from '@/components/chart/chart-frame';
import { Legend } from '@/components/legend';
import { StatRow } from '@/components/stat-row';
import { Text } from '@/components/text';
import { TargetBar } from '@/features/score-detail/strain/target-bar';
import { ClockAxis, CurveDot, CurveLine, LevelGrid } from '../curve/marks';
import { plotOf } from '../curve/plot';
import type { ReserveView } from '../use-reserve-view';
import { dayClock } from '../words';
import { type Outlook, project } from './use-outlook';

const HEIGHT = 150;

function againstTarget({ strain, strainTargetLow: low, strainTargetHigh: high }: DayScore): string {
  const place = strain < low ? 'below' : strain > high ? 'above' : 'within';
  return `${place} target ${low}–${high}`;
}

interface Props {
  view: ReserveView;
  outlook: Outlook;
  plan: DayPlan;
}

/** The reserve and the strain with the plan, beside the reserve without it. */
export function PlanResult({ view, outlook, plan }: Props) {
  const { soFar } = outlook;
  const { end } = planSpan(plan, soFar.now);
  const until = Math.max(outlook.until, end);
  const planned = end < view.score.end && project(soFar, until, plan);
  const without = until === outlook.until ? outlook : project(soFar, until);
  if (!planned || !without) {
    return (
      <Text color="textSecondary">That would run past the end of today. Try a shorter one.</Text>
    );
  }

  const clock = dayClock(view, until);
  const { reserve, strain } = planned.day;
  const difference = reserve - without.day.reserve;

  const draw = (width: number) => {
    const plot = plotOf({ start: soFar.now, end: until }, width, HEIGHT);
    return (
      <>
        <LevelGrid plot={plot} />
        <CurveLine plot={plot} curve={without.curve} color="textTertiary" dotted />
        <CurveLine plot={plot} curve={planned.curve} />
        <CurveDot plot={plot} at={{ time: until, level: reserve }} />
        <ClockAxis plot={plot} calendar={view.calendar} />
      </>
    );
  };

  return (
    <>
      <StatRow
        stats={[
          {
            label: `Reserve at ${clock}`,
            value: reserve,
            note:
              difference === 0
                ? 'the same as without'
                : `${Math.abs(difference)} ${difference > 0 ? 'higher' : 'lower'} than without`,
            testID: 'preview-reserve',
          },
          {
            label: 'Strain',
            value: strain,
            note: againstTarget(planned.day),
            testID: 'preview-strain',
          },
        ]}
      />
      <TargetBar score={planned.day} />
      <ChartFrame
        height={HEIGHT}
        summary={`From ${view.score.reserve} now to ${reserve} at ${clock} with the ${plan.kind}, or ${without.day.reserve} without it.`}
      >
        {draw}
      </ChartFrame>
      <Legend
        items={[
          { label: `With the ${plan.kind}`, color: 'reserve' },
          { label: 'Without', color: 'textTertiary' },
        ]}
      />
    </>
  );
}
