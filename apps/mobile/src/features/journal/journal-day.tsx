import { useState } from 'react';
import { Button } from '@/components/button';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { QueryState } from '@/components/query-state';
import { SaveFailure } from '@/components/save-failure';
import { Section } from '@/components/section';
import type { Database } from '@/db/database';
import { useStoredMutation } from '@/db/use-database';
import { DeleteButton } from '@/features/log/delete-button';
import { FactorDialog } from './factor-dialog';
import { FactorRow } from './factor-row';
import type { Factor } from './factors';
import { changeFactor, clearDay, fillInDay } from './journal-store';
import { useJournal } from './use-journal';

export function JournalDay({ date }: { date: string }) {
  const journal = useJournal(date, date);
  const write = useStoredMutation('journal', (db, work: (db: Database) => Promise<void>) =>
    work(db),
  );
  const noneOfThese = () => write.mutate((db) => fillInDay(db, date));

  return (
    <QueryState query={journal}>
      {({ factors, entries }) => (
        <>
          {entries.length === 0 ? (
            <Notice
              title="Not filled in"
              message="Switch on what applied. Until then, Insights leaves this day out."
              action={{ label: 'None of these', onPress: noneOfThese }}
            />
          ) : (
            <Notice
              icon="checkmark-circle-outline"
              title="Filled in"
              message="Insights sets this day against the next morning’s recovery."
            />
          )}
          <SaveFailure error={write.error} />
          <ListCard>
            {factors.map((factor) => (
              <FactorRow
                key={factor.key}
                factor={factor}
                value={entries.find((entry) => entry.factor === factor.key)?.value}
                dayFilledIn={entries.length > 0}
                onChange={(change) =>
                  write.mutate((db) => changeFactor(db, { date, factor: factor.key, change }))
                }
              />
            ))}
          </ListCard>
          <OwnFactors factors={factors} />
          {entries.length > 0 && (
            <DeleteButton
              label="Clear this day"
              question="Delete this day’s journal?"
              message="The day will count as not filled in."
              onDelete={() => write.mutateAsync((db) => clearDay(db, date))}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

function OwnFactors({ factors }: { factors: Factor[] }) {
  const [editing, setEditing] = useState<{ factor?: Factor }>();
  const own = factors.filter((factor) => factor.own);
  return (
    <Section title="Your own factors">
      {own.length > 0 && (
        <ListCard>
          {own.map((factor) => (
            <ListRow
              key={factor.key}
              title={`Edit “${factor.label}”`}
              onPress={() => setEditing({ factor })}
            />
          ))}
        </ListCard>
      )}
      <Button label="Add a factor" icon="add" variant="secondary" onPress={() => setEditing({})} />
      {editing && (
        <FactorDialog
          factor={editing.factor}
          others={factors.filter(({ key }) => key !== editing.factor?.key)}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Section>
  );
}
