import { sum, type DayScore } from '@recovery/core';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { formatSigned, noValue } from '@/components/format';
import { Text } from '@/components/text';
import { useColors, wash } from '@/theme';
import { CardLabel } from './card-label';
import { openDetail } from './open-detail';
import { tile } from './tile';

export function ReserveCard({ score }: { score: DayScore }) {
  const { reserve, reserveEvents } = score;
  const deltas = reserveEvents.map(({ delta }) => delta);
  const charged = formatSigned(sum(deltas.filter((delta) => delta > 0)));
  const drained = formatSigned(sum(deltas.filter((delta) => delta < 0)));
  return (
    <Card testID="reserve-card" onPress={() => openDetail('/reserve', score.date)} style={tile}>
      <CardLabel title="Reserve" color="reserve" />
      {reserve === null ? (
        <Figure variant="large" color="textTertiary" value={noValue} />
      ) : (
        <Figure variant="large" value={reserve} unit="of 100" testID="reserve-level" />
      )}
      <Gauge level={reserve ?? 0} />
      <Text variant="caption">
        {reserve === null ? 'Nothing recorded' : `${charged} charged\n${drained} drained`}
      </Text>
    </Card>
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
