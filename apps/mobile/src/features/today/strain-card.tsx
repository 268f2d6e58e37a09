import type { DayScore } from '@recovery/core';
import { capitalise, formatDuration } from '@recovery/core/format';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/column';
import { Text } from '@/components/text';
import { isUnderWay } from '@/features/score-detail/detail-props';
import { StrainGauge } from '@/features/score-detail/strain/strain-gauge';
import { targetAdvice, targetOutcome } from '@/features/score-detail/strain/target-words';
import { useDayHistory } from '@/features/score-detail/use-day-history';
import { useNow } from '@/platform/clock';
import { space } from '@/theme';
import { ScoreCard } from './score-card';

export function StrainCard({ score }: { score: DayScore }) {
  const now = useNow();
  const workouts = score.workouts.map(
    ({ activity, minutes }) => `${capitalise(activity)} ${formatDuration(minutes)}`,
  );
  return (
    <ScoreCard
      kind="strain"
      date={score.date}
      note={score.strainCalibrating ? 'Calibrating' : undefined}
    >
      <StrainGauge score={score} size="large" />
      {isUnderWay(score, now) ? (
        <Plan score={score} now={now} />
      ) : (
        <Advice headline={targetOutcome(score)} detail={workouts.join(' · ')} />
      )}
    </ScoreCard>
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
  advice: { gap: 2, marginTop: space.xs },
});
