import { usualNight, weekRhythm } from '@recovery/core';
import { View } from 'react-native';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { formatDate } from '@/components/format';
import { Notice } from '@/components/notice';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { ScoredView } from '../use-sleep-view';
import { formatWindow, RhythmChart } from './rhythm-chart';

export function ConsistencySection({ view: { days, day, score } }: { view: ScoredView }) {
  const rhythm = weekRhythm(days, day, usualNight(days, day));
  const { nights, usual, oddNight } = rhythm;
  const consistency = score.bedtimeConsistency;
  const drawn = nights.some(({ window }) => window);
  return (
    <Section title="Bedtime consistency" testID="consistency">
      <Card>
        <View>
          {consistency === null ? (
            <Text color="textSecondary">Needs three nights in seven days.</Text>
          ) : (
            <Figure variant="large" value={consistency} unit="of 100" testID="consistency-score" />
          )}
          {usual && drawn && (
            <Text variant="caption">{`Your usual window, shaded, is ${formatWindow(usual)}`}</Text>
          )}
        </View>
        {oddNight && (
          <Notice
            title={`${oddNight.consistencyWithout} without ${formatDate(oddNight.date, 'EEEE')}`}
            message={`The night that ended on ${formatDate(oddNight.date, 'd MMMM')} explains most of the lost points.`}
            testID="odd-night"
          />
        )}
        {drawn && <RhythmChart rhythm={rhythm} />}
      </Card>
    </Section>
  );
}
