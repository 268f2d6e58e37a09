import { sum, type DayScore } from '@recovery/core';
import { formatSigned, noValue } from '@recovery/core/format';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Figure } from '@/components/figure';
import { Text } from '@/components/text';
import { useColors, wash } from '@/theme';
import { ScoreCard } from './score-card';

export function ReserveCard({ score }: { score: DayScore }) {
  const { reserve, reserveOpen, reserveRestarted, reserveEvents } = score;
  const deltas = reserveEvents.map(({ delta }) => delta);
  const charged = formatSigned(sum(deltas.filter((delta) => delta > 0)));
  const drained = formatSigned(sum(deltas.filter((delta) => delta < 0)));
  const lines = [`${charged} charged`, `${drained} drained`];
  if (reserveRestarted) lines.unshift(`Started at ${reserveOpen}`);
  return (
    <ScoreCard kind="reserve" date={score.date} half>
      {reserve === null ? (
        <Figure variant="large" color="textTertiary" value={noValue} />
      ) : (
        <Figure variant="large" value={reserve} unit="of 100" testID="reserve-level" />
      )}
      <Gauge level={reserve ?? 0} />
      <Text variant="caption">{reserve === null ? 'Nothing recorded' : lines.join('\n')}</Text>
    </ScoreCard>
  );
}

const cellEdges = [20, 40, 60, 80];

/** A battery of five cells. The figure above it says the same in words. */
function Gauge({ level }: { level: number }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.gauge, { backgroundColor: colors.control }]}>
      <LinearGradient
        colors={[wash(colors.reserve, 0.6), colors.reserve]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={{ flex: 1, width: `${level}%` }}
      />
      {cellEdges.map((edge) => (
        <View
          key={edge}
          style={[styles.edge, { left: `${edge}%`, backgroundColor: colors.card }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: 10, borderRadius: 5, overflow: 'hidden' },
  edge: { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -1 },
});
