import type { ReserveDay, ReserveEvent } from '@recovery/core';
import { formatSigned } from '@recovery/core/format';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { kinds } from '../words';

type Kind = ReserveEvent['kind'];

export function TotalsCard({ score, totals }: { score: ReserveDay; totals: Record<Kind, number> }) {
  const entries = Object.entries(totals) as [Kind, number][];
  const terms = entries.map(([, total]) => `${total < 0 ? '−' : '+'} ${Math.abs(total)}`);
  return (
    <Card aria-label="Totals">
      <Row wrap align="flex-start">
        {entries.map(([kind, total]) => (
          <View key={kind} style={styles.total}>
            <Text variant="label" color={kinds[kind].color}>
              {kinds[kind].label}
            </Text>
            <Figure value={formatSigned(total)} testID="statement-total" />
          </View>
        ))}
      </Row>
      <Text variant="caption">{`${score.reserveOpen} ${terms.join(' ')} = ${score.reserve}`}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, gap: 2 } });
