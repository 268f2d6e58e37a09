import { Card } from '@/components/card';
import { Section } from '@/components/section';
import { StatRow } from '@/components/stat-row';
import { Text } from '@/components/text';
import { zoneRange } from '@/features/training/zone-range';
import type { DetailProps } from '../detail-props';
import { targetAdvice } from './target-words';

/** The target in minutes, with the heart rates of the zones that it names. */
export function TargetSection(props: DetailProps) {
  const { headline, detail, options } = targetAdvice(props);
  const { maxHeartRate } = props.score;
  const zones = options.map(({ zone }) => ({
    label: `Zone ${zone}`,
    value: zoneRange(zone, maxHeartRate),
    unit: 'bpm',
  }));
  return (
    <Section title="Your target">
      <Card>
        <Text variant="heading" testID="target-advice">
          {headline}
        </Text>
        {detail ? <Text color="textSecondary">{detail}</Text> : null}
        {zones.length > 0 && <StatRow stats={zones} />}
      </Card>
    </Section>
  );
}
