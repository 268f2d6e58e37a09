import type { DayScore } from '@recovery/core';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { TargetBar } from './target-bar';
import { targetLabel } from './target-words';

/** The strain figure, its target and the bar that sets one against the other. */
export function StrainGauge({ score, size }: { score: DayScore; size: 'large' | 'hero' }) {
  return (
    <>
      <Row spread wrap align="baseline">
        <Text
          variant={size}
          color={score.strainCalibrating ? 'textTertiary' : 'text'}
          testID="strain-score"
        >
          {score.strain}
        </Text>
        <Text variant="value">{targetLabel(score)}</Text>
      </Row>
      <TargetBar score={score} />
    </>
  );
}
