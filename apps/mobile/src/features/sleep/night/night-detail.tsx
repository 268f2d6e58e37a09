import type { ReactNode } from 'react';
import { ScoreChanges } from '@/features/score-detail/score-changes';
import { CorrectionNotice } from '../correction/correction-notice';
import type { ScoredView } from '../use-sleep-view';
import { NapsSection } from './naps-section';
import { NightChart } from './night-chart';
import { NightHero, NightStats } from './night-summary';
import { NoNight } from './no-night';
import { SourceSection } from './source-section';
import { StagesSection } from './stages-section';

interface Props {
  view: ScoredView;
  /** Stands beside the time asleep. */
  aside: ReactNode;
  onCorrect: () => void;
}

/** The day's own sleep: its night, if it has one, and its naps. */
export function NightDetail({ view, aside, onCorrect }: Props) {
  const { date, score, packs, calendar } = view;
  const night = score.sleep;
  const slept = night !== null && night.inBed > 0;
  return (
    <>
      {night ? (
        <NightHero score={score} night={night} aside={aside} />
      ) : (
        <NoNight key={date} view={view} />
      )}
      <CorrectionNotice view={view} />
      {slept && (
        <>
          <NightStats view={view} night={night} />
          <NightChart night={night} packs={packs} calendar={calendar} />
        </>
      )}
      <ScoreChanges date={date} figure="sleep" />
      {slept && <StagesSection view={view} night={night} />}
      <NapsSection view={view} />
      {slept && <SourceSection score={score} night={night} onCorrect={onCorrect} />}
    </>
  );
}
