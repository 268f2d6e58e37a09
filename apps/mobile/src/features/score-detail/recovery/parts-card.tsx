import { USUAL_RECOVERY, type DayScore, type RecoveryPart } from '@recovery/core';
import { formatSigned, measures } from '@recovery/core/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useCramped } from '@/components/use-cramped';
import { useColors } from '@/theme';

/** A bar of this many points fills its side, unless a part is larger. */
const leastScale = 15;

function partName({ input, points }: RecoveryPart, score: DayScore): string {
  if (input === 'limit') return points < 0 ? 'Held at 100' : 'Held at 0';
  return score.inputs[input] ? measures[input].title : `${measures[input].title} (missing)`;
}

/** The sum behind the score: 50, each part, and the total. */
export function PartsCard({ score }: { score: DayScore }) {
  const cramped = useCramped();
  const scale = Math.max(leastScale, ...score.recoveryParts.map(({ points }) => Math.abs(points)));
  return (
    <Card>
      <SumRow name="A usual day" amount={String(USUAL_RECOVERY)} testID="recovery-part" />
      {score.recoveryParts.map((part) => (
        <SumRow
          key={part.input}
          name={partName(part, score)}
          amount={formatSigned(part.points)}
          testID="recovery-part"
        >
          {!cramped && (part.input === 'limit' || score.inputs[part.input]) && (
            <PartBar share={part.points / scale} />
          )}
        </SumRow>
      ))}
      <Divider />
      <Row spread wrap>
        <Text variant="strong">Recovery</Text>
        <Text variant="figure" testID="recovery-total">
          {score.recovery}
        </Text>
      </Row>
    </Card>
  );
}

function SumRow({
  name,
  amount,
  testID,
  children,
}: {
  name: string;
  amount: string;
  testID: string;
  children?: ReactNode;
}) {
  return (
    <Row accessible>
      <Text color="textSecondary" style={styles.name}>
        {name}
      </Text>
      {children}
      <Text variant="value" align="right" style={styles.amount} testID={testID}>
        {amount}
      </Text>
    </Row>
  );
}

function PartBar({ share }: { share: number }) {
  const colors = useColors();
  const side = share > 0 ? 'left' : 'right';
  const fill = share > 0 ? colors.accent : colors.textTertiary;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.axis, { backgroundColor: colors.divider }]} />
      <View
        style={[
          styles.bar,
          { [side]: '50%', width: `${Math.abs(share) * 50}%`, backgroundColor: fill },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  amount: { minWidth: 32 },
  track: { width: '36%', height: 20, justifyContent: 'center' },
  axis: { position: 'absolute', left: '50%', top: -6, bottom: -6, width: 1 },
  bar: { position: 'absolute', height: 10, borderRadius: 3 },
});
