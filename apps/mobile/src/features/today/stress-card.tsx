import type { Calendar, DayScore } from '@recovery/core';

import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { missingStress } from '@/features/score-detail/missing-words';
import { StressChart } from '@/features/score-detail/stress/stress-chart';
import { againstUsualStress } from '@/features/score-detail/stress/stress-words';
import { useLayout } from '@/theme';
import { ScoreCard } from './score-card';

export function StressCard({ score, calendar }: { score: DayScore; calendar: Calendar }) {
  const { stress } = score;
  const missing = missingStress(score);
  const { twoColumns } = useLayout();
  return (
    <ScoreCard kind="stress" date={score.date}>
      {stress === null ? (
        <>
          <Text variant="strong">{missing.reason}</Text>
          <Text variant="caption">{missing.advice}</Text>
        </>
      ) : (
        <>
          <Row wrap align="baseline">
            <Text variant="large" testID="stress-score">
              {stress}
            </Text>
            <Text variant="caption">{againstUsualStress(stress)}</Text>
          </Row>
          <StressChart score={score} calendar={calendar} height={twoColumns ? 140 : 84} />
        </>
      )}
    </ScoreCard>
  );
}
