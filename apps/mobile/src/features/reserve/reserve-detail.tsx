import { HowItsScored } from '@/components/how-its-scored';
import { SegmentedControl } from '@/components/segmented-control';
import { TwoColumns } from '@/components/two-columns';
import { useIsNightAwaited } from '@/features/day/use-night-awaited';
import { useLayout } from '@/theme';
import { CurveCard } from './curve/curve-card';
import { OutlookSection } from './outlook/outlook-section';
import { useOutlook } from './outlook/use-outlook';
import { ReserveSummary } from './reserve-summary';
import { scoringSteps } from './scoring-steps';
import { StatementSection } from './statement/statement-section';
import type { ReserveView } from './use-reserve-view';
import { WeekCard } from './week/week-card';
import { WeekSection } from './week/week-section';

const ranges = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Seven days' },
] as const;

export type Range = (typeof ranges)[number]['value'];

interface Props {
  view: ReserveView;
  range: Range;
  onRange: (range: Range) => void;
  onOpenDay: (date: string) => void;
}

export function ReserveDetail({ view, range, onRange, onOpenDay }: Props) {
  const { twoColumns } = useLayout();
  // Before the night is in, any projection would leave out the day's largest charge.
  const looksAhead = !useIsNightAwaited(view.score.date) && !view.isOver;
  const outlook = useOutlook(view, looksAhead);
  const isDay = range === 'day';
  const ahead = isDay && looksAhead && <OutlookSection view={view} query={outlook} />;
  return (
    <TwoColumns
      left={
        <>
          <ReserveSummary view={view} />
          <SegmentedControl label="Range" options={ranges} value={range} onChange={onRange} />
          {isDay ? (
            <CurveCard key={view.score.date} view={view} ahead={outlook.data?.curve} />
          ) : (
            <WeekCard view={view} />
          )}
          {twoColumns && ahead}
        </>
      }
      right={
        <>
          {isDay ? (
            <StatementSection view={view} />
          ) : (
            <WeekSection view={view} onOpenDay={onOpenDay} />
          )}
          {!twoColumns && ahead}
          <HowItsScored steps={scoringSteps(view)} />
        </>
      }
    />
  );
}
