import { useState } from 'react';
import { QueryState } from '@/components/query-state';
import { DayScreen } from '@/features/day/day-screen';
import { EmptyDay } from '@/features/day/empty-day';
import { useViewedDay } from '@/features/day/use-viewed-day';
import { type Range, ReserveDetail } from './reserve-detail';
import { useReserveView } from './use-reserve-view';

export function ReserveScreen({ date }: { date?: string }) {
  const day = useViewedDay(date);
  const query = useReserveView(day.date);
  const [range, setRange] = useState<Range>('day');

  function openDay(next: string) {
    day.onChange(next);
    setRange('day');
  }

  return (
    <DayScreen title="Reserve" day={day} width="dashboard">
      <QueryState query={query} empty={<EmptyDay />}>
        {(view) => (
          <ReserveDetail view={view} range={range} onRange={setRange} onOpenDay={openDay} />
        )}
      </QueryState>
    </DayScreen>
  );
}
