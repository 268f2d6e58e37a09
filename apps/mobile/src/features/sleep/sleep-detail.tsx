import { HowItsScored } from '@/components/how-its-scored';
import { TwoColumns } from '@/components/two-columns';
import { useShownDay } from '@/features/scores/use-shown-day';
import { useLayout } from '@/theme';
import { ConsistencySection } from './consistency/consistency-section';
import { DebtSection } from './debt/debt-section';
import { OutlookSection } from './debt/outlook-section';
import { NightDetail } from './night/night-detail';
import { NoNight } from './night/no-night';
import { scoringSteps } from './scoring-steps';
import { isScored, type SleepView } from './use-sleep-view';

interface Props {
  view: SleepView;
  onOpenDay: (date: string) => void;
  onCorrect: () => void;
}

export function SleepDetail({ view, onOpenDay, onCorrect }: Props) {
  const shown = useShownDay();
  const { twoColumns } = useLayout();
  const explanation = <HowItsScored steps={scoringSteps(view.score)} />;
  if (!isScored(view)) {
    return (
      <>
        <NoNight key={view.date} view={view} />
        {explanation}
      </>
    );
  }

  const isLatest = view.date >= shown.date;
  // Beside the debt and its outlook, the night's column has the room for consistency.
  const consistencyAtLeft = twoColumns && isLatest;
  const consistency = <ConsistencySection view={view} />;
  return (
    <TwoColumns
      left={
        <>
          <NightDetail view={view} onCorrect={onCorrect} />
          {consistencyAtLeft && consistency}
        </>
      }
      right={
        <>
          <DebtSection view={view} first={shown.first ?? view.date} onOpen={onOpenDay} />
          {isLatest && <OutlookSection view={view} />}
          {!consistencyAtLeft && consistency}
          {explanation}
        </>
      }
    />
  );
}
