import type { ReserveDay, ReserveEvent } from '@recovery/core';
import { formatSigned, formatSum } from '@recovery/core/format';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { kinds } from '../words';

type Kind = ReserveEvent['kind'];

export function TotalsCard({ score, totals }: { score: ReserveDay; totals: Record<Kind, number> }) {
  const entries = Object.entries(totals) as [Kind, number][];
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
      <Text variant="caption">
        {formatSum(score.reserveOpen, Object.values(totals), score.reserve)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, gap: 2 } });
