import type { DayScore } from '@recovery/core';
import { deviationOf, type Measure, measures, noValue } from '@recovery/core/format';
import { StyleSheet } from 'react-native';
import { StatRow } from '@/components/stat-row';
import { Touchable } from '@/components/touchable';
import { openDetail } from '@/features/day/open-detail';
import { DeviationArrow } from '@/features/score-detail/deviation-arrow';
import { isFirstReading } from '@/features/score-detail/input-words';
import { showsWatch } from '@/features/score-detail/missing-words';
import { RecoverySummary } from '@/features/score-detail/recovery/recovery-summary';
import { radius, space } from '@/theme';
import { CardLabel } from './card-label';

const shownInputs = [
  ['hrv', 'HRV'],
  ['rhr', 'Resting HR'],
  ['load', 'Recent load'],
] as const;

/** The ring and the inputs behind it. Sleep, the fourth, has a card of its own. */
export function RecoveryBlock({ score }: { score: DayScore }) {
  const stats = shownInputs.map(([input, label]) => {
    const comparison = score.inputs[input];
    if (!comparison) {
      const needsWatch = input !== 'load' && score.hasRecords && !showsWatch([score]);
      return { label, value: noValue, note: needsWatch ? 'Needs a watch' : 'Not recorded' };
    }
    const measure: Measure = measures[input];
    const { difference } = deviationOf(measure, comparison);
    return {
      label,
      value: measure.format(comparison.today),
      unit: measure.unit,
      note: isFirstReading(comparison)
        ? 'No usual yet'
        : `Usual ${measure.format(comparison.usual)}`,
      after: (
        <DeviationArrow
          difference={difference}
          color={comparison.status === 'usual' ? 'textTertiary' : 'text'}
        />
      ),
    };
  });

  return (
    <Touchable
      testID="recovery-card"
      onPress={() => openDetail('/score/recovery', score.date)}
      style={styles.block}
    >
      <RecoverySummary score={score} label={<CardLabel title="Recovery" />} />
      <StatRow stats={stats} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  block: {
    gap: space.lg,
    padding: space.sm,
    margin: -space.sm,
    marginBottom: -space.xs,
    borderRadius: radius.card,
  },
});
