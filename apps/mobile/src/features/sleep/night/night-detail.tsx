import { ScoreChanges } from '@/features/score-detail/score-changes';
import { CorrectionNotice } from '../correction/correction-notice';
import type { ScoredView } from '../use-sleep-view';
import { NapsSection } from './naps-section';
import { NightChart } from './night-chart';
import { NightHero, NightStats } from './night-summary';
import { NoNight } from './no-night';
import { SourceSection } from './source-section';
import { StagesSection } from './stages-section';

/** The day's own sleep: its night, if it has one, and its naps. */
export function NightDetail({ view, onCorrect }: { view: ScoredView; onCorrect: () => void }) {
  const { date, score, packs, calendar } = view;
  const night = score.sleep;
  return (
    <>
      {night ? <NightHero score={score} night={night} /> : <NoNight key={date} view={view} />}
      <CorrectionNotice view={view} />
      {night && night.inBed > 0 && (
        <>
          <NightStats view={view} night={night} />
          <NightChart night={night} packs={packs} calendar={calendar} />
          <StagesSection view={view} night={night} />
          <SourceSection score={score} night={night} onCorrect={onCorrect} />
        </>
      )}
      <NapsSection view={view} />
      <ScoreChanges date={date} figure="sleep" />
    </>
  );
}
