import { useState } from 'react';
import { DayStepper } from '@/components/day-stepper';
import { QueryState } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { useHealthStatus } from '@/features/health/use-health';
import { EmptyDay } from '@/features/score-detail/empty-day';
import { NoData } from '@/features/today/no-data';
import { ShownDayNotice } from '@/features/today/shown-day-notice';
import { useViewedDay } from '@/features/today/use-viewed-day';
import { type Range, ReserveDetail } from './reserve-detail';
import { useReserveView } from './use-reserve-view';

export function ReserveScreen({ date }: { date?: string }) {
  const day = useViewedDay(date);
  const query = useReserveView(day.date);
  const { hasData, sample } = useHealthStatus();
  const [range, setRange] = useState<Range>('day');

  function openDay(next: string) {
    day.onChange(next);
    setRange('day');
  }

  return (
    <Screen back title="Reserve" subtitle={sample ? 'Sample data' : undefined} width="dashboard">
      {hasData ? (
        <>
          <DayStepper {...day} />
          <ShownDayNotice date={day.date} />
          <QueryState query={query} empty={<EmptyDay />}>
            {(view) => (
              <ReserveDetail view={view} range={range} onRange={setRange} onOpenDay={openDay} />
            )}
          </QueryState>
        </>
      ) : (
        <NoData />
      )}
    </Screen>
  );
}
