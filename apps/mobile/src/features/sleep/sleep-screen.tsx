import { useRef, useState } from 'react';
import { type ScrollView, View } from 'react-native';
import { Button } from '@/components/button';
import { QueryState } from '@/components/query-state';
import { DayScreen } from '@/features/day/day-screen';
import { useViewedDay } from '@/features/day/use-viewed-day';
import { CorrectionDialog } from './correction/correction-dialog';
import { SleepDetail } from './sleep-detail';
import { isScored, useSleepView } from './use-sleep-view';

export function SleepScreen({ date }: { date?: string }) {
  const day = useViewedDay(date);
  const query = useSleepView(day.date);
  const scroll = useRef<ScrollView>(null);
  const top = useRef<View>(null);
  const [correcting, setCorrecting] = useState(false);
  const view = query.data;
  const [recorded] = view?.score?.sleepOffers ?? [];

  function scrollTo(section: View | null) {
    const topOf = (part: View | null) => part?.getBoundingClientRect().top ?? 0;
    scroll.current?.scrollTo({ y: topOf(section) - topOf(top.current), animated: false });
  }

  function openDay(next: string) {
    day.onChange(next);
    scrollTo(top.current);
  }

  return (
    <DayScreen
      title="Sleep"
      day={day}
      width="dashboard"
      scrollRef={scroll}
      topRef={top}
      action={
        recorded && (
          <Button
            label="Correct"
            aria-label="Correct this night"
            variant="text"
            onPress={() => setCorrecting(true)}
          />
        )
      }
    >
      <QueryState query={query}>
        {(loaded) => (
          <SleepDetail
            view={loaded}
            onOpenDay={openDay}
            onScrollTo={scrollTo}
            onCorrect={() => setCorrecting(true)}
          />
        )}
      </QueryState>
      {correcting && recorded && view && isScored(view) && (
        <CorrectionDialog
          key={view.date}
          view={view}
          night={view.score.sleep?.inBed ? view.score.sleep : recorded}
          onClose={() => setCorrecting(false)}
        />
      )}
    </DayScreen>
  );
}
