import { useState } from 'react';
import { Card } from '@/components/card';
import { formatDate, plural } from '@/components/format';
import { Hero } from '@/components/hero';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { StatRow } from '@/components/stat-row';
import { Text } from '@/components/text';
import { type Measure, measures, withUnit } from '@/features/score-detail/input-words';
import { TrendChart } from './chart/trend-chart';
import type { Trend } from './trend';

export function TrendDetail({ trend }: { trend: Trend }) {
  const [listed, setListed] = useState(false);
  const { metric, days, values, average, mixed } = trend;
  const measure: Measure = measures[metric];
  const { format, unit } = measure;
  const gaps = days.length - values.length;
  return (
    <>
      <Hero
        label={`Average ${measure.name}`}
        value={format(average)}
        unit={unit}
        comparison={`The dashed line, over ${plural(values.length, 'day')}${gaps > 0 ? `, with ${gaps} missing` : ''}`}
        testID="trend-average"
      />
      <Card>
        <TrendChart trend={trend} />
        {mixed && (
          <Text variant="caption">
            These days were not all measured by the same device or method, so a step in the line may
            not be a change in you. Scores never mix them.
          </Text>
        )}
      </Card>
      <StatRow
        stats={[
          { label: 'Lowest', value: format(Math.min(...values)), unit },
          { label: 'Highest', value: format(Math.max(...values)), unit },
          { label: 'Latest', value: format(values.at(-1)!), unit },
        ]}
      />
      <ListCard>
        <ListRow title="Day by day" expanded={listed} onPress={() => setListed(!listed)} />
        {listed &&
          [...days]
            .reverse()
            .map(({ date, value }) => (
              <ListRow
                key={date}
                title={formatDate(date)}
                value={value === null ? 'Missing' : withUnit(measure, value)}
                testID="trend-day"
              />
            ))}
      </ListCard>
    </>
  );
}
