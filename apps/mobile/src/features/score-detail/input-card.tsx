import type { AgainstUsual } from '@recovery/core';
import { deviationOf, type Measure } from '@recovery/core/format';
import type { ReactNode } from 'react';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { StatRow } from '@/components/stat-row';
import { Text } from '@/components/text';
import type { ColorRole } from '@/theme';
import { DeviationArrow } from './deviation-arrow';
import { statusWords } from './input-words';
import type { Missing } from './missing-words';
import { RangeChart } from './range-chart';

interface Props {
  measure: Measure;
  reading: AgainstUsual;
  /** What the day's value is called: "Today", or "That day" for an earlier one. */
  dayLabel: string;
  notes: readonly string[];
  color?: ColorRole;
  /** Replaces the range chart. */
  chart?: ReactNode;
  /** Replaces usual, above or below. */
  status?: string;
  /** Shows only the day's value, as there is nothing yet to set it against. */
  alone?: boolean;
}

/** One input of a score: the day's value, the usual one, the deviation and where they came from. */
export function InputCard({
  measure,
  reading,
  dayLabel,
  notes,
  color = 'text',
  chart,
  status,
  alone,
}: Props) {
  const { title, unit, format } = measure;
  const { difference, text } = deviationOf(measure, reading);
  const today = { label: dayLabel, value: format(reading.today), unit, room: 76, testID: 'today' };
  const comparison = [
    { label: 'Usual', value: format(reading.usual), unit, room: 76, testID: 'usual' },
    {
      label: 'Deviation',
      value: text,
      room: 100,
      testID: 'deviation',
      after: <DeviationArrow difference={difference} />,
    },
  ];
  return (
    <Card aria-label={title}>
      <CardTitle
        title={title}
        status={status ?? statusWords[reading.status]}
        marked={!status && reading.status !== 'usual'}
      />
      <StatRow stats={alone ? [today] : [today, ...comparison]} />
      {!alone && (chart ?? <RangeChart measure={measure} reading={reading} color={color} />)}
      <Text variant="caption" color="textTertiary">
        {notes.join(' ')}
      </Text>
    </Card>
  );
}

export function MissingInputCard({ title, reason, advice }: Missing & { title: string }) {
  return (
    <Card aria-label={title}>
      <CardTitle title={title} status={reason} />
      <Text variant="caption">{advice}</Text>
    </Card>
  );
}

function CardTitle({ title, status, marked }: { title: string; status: string; marked?: boolean }) {
  return (
    <Row spread wrap>
      <Text variant="heading" heading={3}>
        {title}
      </Text>
      <Badge label={status} color={marked ? 'text' : undefined} />
    </Row>
  );
}
