import { type ScoredWorkout, sum } from '@recovery/core';
import { formatDuration, formatList, formatNumber } from '@recovery/core/format';
import { Card } from '@/components/card';
import { StackedBar } from '@/components/chart/stacked-bar';
import { Legend } from '@/components/legend';
import { Row } from '@/components/row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { zoneRoles } from '@/theme';
import { zoneRange } from './zone-range';

function noteOn({ estimatedMinutes, category, minutes, zoneMinutes }: ScoredWorkout, max: number) {
  const notes = [`Zones are shares of your max heart rate of ${max} bpm.`];
  const outside = minutes - sum(zoneMinutes);
  if (estimatedMinutes > 0) {
    const zone = category === 'mobility' ? 1 : 2;
    notes.push(
      `${formatDuration(estimatedMinutes)} without heart rate is estimated as zone ${zone}.`,
    );
  }
  if (outside > 1) notes.push(`The other ${formatDuration(outside)} was in no zone.`);
  return notes.join(' ');
}

export function ZonesSection({
  workout,
  maxHeartRate,
}: {
  workout: ScoredWorkout;
  maxHeartRate: number;
}) {
  const zones = zoneRoles.map((color, index) => {
    const zone = index + 1;
    const range = zoneRange(zone, maxHeartRate);
    return { zone, color, range, value: workout.zoneMinutes[index] ?? 0 };
  });
  return (
    <Section title="Heart-rate zones" note={noteOn(workout, maxHeartRate)}>
      <Card>
        <StackedBar
          height={18}
          parts={zones}
          summary={formatList(zones.map(({ zone, value }) => `${value} minutes in zone ${zone}`))}
        />
        {zones.map(({ zone, color, range, value }) => (
          <Row key={zone} spread wrap testID="zone-row">
            <Legend items={[{ label: `Zone ${zone} · ${range} bpm`, color }]} />
            <Text variant="value">{`${formatNumber(value)} min`}</Text>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
