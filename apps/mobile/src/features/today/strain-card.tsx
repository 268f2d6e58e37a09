import type { DayScore } from '@recovery/core';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/card';
import { Column } from '@/components/column';
import { capitalise, formatDuration } from '@/components/format';
import { Text } from '@/components/text';
import { isUnderWay } from '@/features/score-detail/detail-props';
import { StrainGauge } from '@/features/score-detail/strain/strain-gauge';
import { targetAdvice, targetOutcome } from '@/features/score-detail/strain/target-words';
import { useDayHistory } from '@/features/score-detail/use-day-history';
import { useNow } from '@/platform/clock';
import { space } from '@/theme';
import { CardLabel } from './card-label';
import { openDetail } from './open-detail';

export function StrainCard({ score }: { score: DayScore }) {
  const now = useNow();
  const workouts = score.workouts.map(
    ({ activity, minutes }) => `${capitalise(activity)} ${formatDuration(minutes)}`,
  );
  return (
    <Card
      testID="strain-card"
      onPress={() => openDetail('/score/strain', score.date)}
      style={styles.card}
    >
      <CardLabel
        title="Strain"
        color="strain"
        note={score.strainCalibrating ? 'Still on a fixed scale' : undefined}
      />
      <StrainGauge score={score} size="large" />
      {isUnderWay(score, now) ? (
        <Plan score={score} now={now} />
      ) : (
        <Advice headline={targetOutcome(score)} detail={workouts.join(' · ')} />
      )}
    </Card>
  );
}

/** The plan needs the days before, which are read after the scores have been painted. */
function Plan({ score, now }: { score: DayScore; now: number }) {
  const { data, isError } = useDayHistory(score.date);
  if (data) return <Advice {...targetAdvice({ ...data, score, now })} />;
  return <Advice headline={isError ? 'The target in minutes did not load' : ' '} />;
}

function Advice({ headline, detail }: { headline: string; detail?: string }) {
  return (
    <Column style={styles.advice}>
      <Text variant="strong" testID="target-advice">
        {headline}
      </Text>
      {detail ? <Text variant="caption">{detail}</Text> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  advice: { gap: 2, marginTop: space.xs },
});
