import { useMemo, type ComponentType } from 'react';
import { DayStepper } from '@/components/day-stepper';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useHeldQuery } from '@/components/use-held-query';
import { useHealthStatus } from '@/features/health/use-health';
import { useCalendar } from '@/features/scores/use-member';
import { useDayScore } from '@/features/scores/use-scores';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { ShownDayNotice } from '@/features/today/shown-day-notice';
import { useViewedDay } from '@/features/today/use-viewed-day';
import { useNow } from '@/platform/clock';
import type { DetailProps } from './detail-props';
import { EmptyDay } from './empty-day';
import { RecoveryDetail } from './recovery/recovery-detail';
import { StrainDetail } from './strain/strain-detail';
import { StressDetail } from './stress/stress-detail';
import { useDayHistory } from './use-day-history';

interface Detail {
  kind: string;
  title: string;
  Body: ComponentType<DetailProps>;
}

const details: Detail[] = [
  { kind: 'recovery', title: 'Recovery', Body: RecoveryDetail },
  { kind: 'strain', title: 'Strain', Body: StrainDetail },
  { kind: 'stress', title: 'Stress', Body: StressDetail },
];

interface Link {
  date?: string;
  hour?: string;
}

export function ScoreDetailScreen({ kind, ...link }: Link & { kind: string }) {
  const detail = details.find((each) => each.kind === kind);
  return detail ? <DetailScreen {...detail} {...link} /> : <NotFoundScreen />;
}

function DetailScreen({ title, Body, date, hour }: Detail & Link) {
  const day = useViewedDay(date);
  const query = useDayWithHistory(day.date);
  const calendar = useCalendar();
  const now = useNow();
  const { sample } = useHealthStatus();
  return (
    <Screen back title={title} subtitle={sample ? 'Sample data' : undefined} width="dashboard">
      <DayStepper {...day} />
      <ShownDayNotice date={day.date} />
      <QueryState query={query} empty={<EmptyDay />}>
        {(data) => (
          <Body
            {...data}
            calendar={calendar}
            now={now}
            linkedHour={hour ? Number(hour) : undefined}
          />
        )}
      </QueryState>
    </Screen>
  );
}

function useDayWithHistory(date: string) {
  const score = useDayScore(date);
  const history = useDayHistory(date);
  const data = useMemo(
    () => score.data && history.data && { ...history.data, score: score.data },
    [score.data, history.data],
  );
  return useHeldQuery({
    data,
    isError: score.isError || history.isError,
    refetch: () => Promise.all([score.refetch(), history.refetch()]),
  });
}
