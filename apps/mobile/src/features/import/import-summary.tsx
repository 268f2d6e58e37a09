import { formatNumber, plural } from '@recovery/core/format';
import { describeImport } from '@recovery/imports/describe';
import type { ReactNode } from 'react';
import { Card } from '@/components/card';
import { Column } from '@/components/column';
import { formatDate } from '@/components/dates';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { ImportOutcome } from './use-file-import';

function Counts({ title, rows }: { title: string; rows: [string, number][] }) {
  if (rows.length === 0) return null;
  return (
    <Section title={title}>
      <ListCard>
        {rows.map(([name, count]) => (
          <ListRow key={name} title={name} value={formatNumber(count)} />
        ))}
      </ListCard>
    </Section>
  );
}

/** What an import took and left out. The children are the next steps, kept above the lists. */
export function ImportSummary({
  outcome,
  children,
}: {
  outcome: ImportOutcome;
  children: ReactNode;
}) {
  const { days, firstDate = '', lastDate = '' } = outcome.summary;
  const { types, sources, leftOut, zone } = describeImport(outcome);
  const dates = [...new Set([firstDate, lastDate])].map((date) => formatDate(date, 'd MMM yyyy'));
  return (
    <Column gap="lg" testID="import-summary">
      <Card>
        <Column gap="xs" role="status">
          <Text variant="heading" heading={2}>
            Imported {plural(days, 'day')}
          </Text>
          <Text>{dates.join(' to ')}</Text>
          <Text variant="caption">{zone}</Text>
        </Column>
        {children}
      </Card>
      <Counts title="Records" rows={types} />
      <Counts title="Sources" rows={sources} />
      <Counts title="Left out" rows={leftOut} />
    </Column>
  );
}
