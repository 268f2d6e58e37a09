import type { DayScore } from '@recovery/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/badge';
import { Column } from '@/components/column';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { RecoveryRing } from './recovery-ring';
import { calibratingLabel, recoveryReason, recoveryVerdict } from './recovery-words';

/** The ring, with what it means and why. */
export function RecoverySummary({ score, label }: { score: DayScore; label?: ReactNode }) {
  return (
    <Row wrap gap="xl">
      <RecoveryRing score={score} />
      <Column gap="xs" style={styles.words}>
        {label}
        <Text variant="figure">{recoveryVerdict(score)}</Text>
        {score.calibrating && score.recovery !== null && (
          <Badge label={calibratingLabel(score.validDays)} />
        )}
        <Text variant="caption">{recoveryReason(score)}</Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 } });
