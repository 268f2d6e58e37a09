import type { DayScore } from '@recovery/core';
import type { ReactNode } from 'react';

import { Badge } from '@/components/badge';
import { Column } from '@/components/column';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useNow } from '@/platform/clock';
import { flexible, useLayout } from '@/theme';
import { calibratingLabel } from '../input-words';
import { RecoveryRing } from './recovery-ring';
import { recoveryReason, recoveryVerdict } from './recovery-words';

/** The ring, with what it means and why. */
export function RecoverySummary({ score, label }: { score: DayScore; label?: ReactNode }) {
  const now = useNow();
  const { textScale } = useLayout();
  return (
    <Row wrap gap="xl">
      <RecoveryRing score={score} />
      <Column gap="xs" style={flexible(130 * textScale)}>
        {label}
        <Text variant="figure">{recoveryVerdict(score, now)}</Text>
        {score.calibrating && score.recovery !== null && (
          <Badge label={`${calibratingLabel(score.validDays)} days`} />
        )}
        <Text variant="caption">{recoveryReason(score)}</Text>
      </Column>
    </Row>
  );
}
