import type { Calendar, DayScore } from '@recovery/core';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { StressChart } from '@/features/score-detail/stress/stress-chart';
import { againstUsualStress, missingStress } from '@/features/score-detail/stress/stress-words';
import { space, useLayout } from '@/theme';
import { CardLabel } from './card-label';
import { openDetail } from './open-detail';

export function StressCard({ score, calendar }: { score: DayScore; calendar: Calendar }) {
  const { stress } = score;
  const { twoColumns } = useLayout();
  return (
    <Card
      testID="stress-card"
      onPress={() => openDetail('/score/stress', score.date)}
      style={styles.card}
    >
      <CardLabel title="Stress" color="stress" />
      {stress === null ? (
        <>
          <Text variant="strong">{missingStress(score).reason}</Text>
          <Text variant="caption">{missingStress(score).advice}</Text>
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
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm } });
