import type { DayPlan } from '@recovery/core';
import { useState } from 'react';
import { Card } from '@/components/card';
import { Column } from '@/components/column';
import { Figure } from '@/components/figure';
import { QueryState } from '@/components/query-state';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { ReserveView } from '../use-reserve-view';
import { dayClock } from '../words';
import { firstPlans, PlanPicker } from './plan-picker';
import { PlanResult } from './plan-result';
import type { Outlook, useOutlook } from './use-outlook';

function AtBedtime({ view, outlook }: { view: ReserveView; outlook: Outlook }) {
  const when = outlook.isBedtime
    ? `at ${dayClock(view, outlook.until)}, your usual bedtime`
    : 'at midnight';
  return (
    <Card>
      <Column gap="xs">
        <Figure variant="large" value={outlook.day.reserve} unit={when} testID="reserve-ahead" />
        <Text variant="caption">
          {view.score.sleep
            ? 'If you stay awake until then and each hour is a usual one.'
            : 'Today has no night, so hours without heart rate drain nothing.'}
        </Text>
      </Column>
    </Card>
  );
}

interface Props {
  view: ReserveView;
  query: ReturnType<typeof useOutlook>;
}

export function OutlookSection({ view, query }: Props) {
  const [plan, setPlan] = useState<DayPlan>(firstPlans.workout);
  return (
    <QueryState query={query}>
      {(outlook) => (
        <>
          <Section title="The rest of today">
            <AtBedtime view={view} outlook={outlook} />
          </Section>
          <Section
            title="If you start now"
            note="A preview is scored just as the real thing will be. Nothing is saved."
          >
            <Card>
              <PlanPicker plan={plan} score={view.score} onChange={setPlan} />
              <PlanResult view={view} outlook={outlook} plan={plan} />
            </Card>
          </Section>
        </>
      )}
    </QueryState>
  );
}
