import { FEWEST_USUAL_NIGHTS, type Night, type UsualStages, usualStages } from '@recovery/core';

import { formatDuration, formatPercent, noValue } from '@recovery/core/format';
import { Card } from '@/components/card';
import { StackedBar } from '@/components/chart/stacked-bar';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { BarTable, type TableRow } from '../bar-table';
import type { ScoredView } from '../use-sleep-view';
import { signedDuration } from '../words';
import { stageLooks } from './stages';

function stageParts(night: Night, usuals: UsualStages | null) {
  const staged = (stage: keyof UsualStages) => ({
    ...stageLooks[stage],
    value: night[stage],
    usual: usuals?.[stage],
    hasShare: stage !== 'awake',
  });
  const unstaged = {
    name: 'Unstaged',
    color: 'textTertiary',
    value: night.unstaged,
    usual: undefined,
    hasShare: false,
  } as const;
  const asleep = (['deep', 'light', 'rem'] as const).map(staged);
  return [...asleep, ...(night.unstaged > 0 ? [unstaged] : []), staged('awake')];
}

type Part = ReturnType<typeof stageParts>[number];

function outOfRange({ value, usual }: Part): string | undefined {
  if (!usual || Math.abs(value - usual.usual) < usual.spread) return undefined;
  return `${value > usual.usual ? 'Above' : 'Below'} your usual range`;
}

function stageRow(part: Part, asleep: number, scale: number): TableRow {
  const { name, value, color } = part;
  const usual = part.usual?.usual ?? null;
  const note = outOfRange(part);
  return {
    name,
    aside: part.hasShare ? formatPercent(value / Math.max(1, asleep)) : undefined,
    cells: [
      { text: formatDuration(value) },
      { text: usual === null ? noValue : formatDuration(usual), quiet: true },
      { text: usual === null ? noValue : signedDuration(value - usual), quiet: !note },
    ],
    bar: { value, usual, scale, color },
    note,
    testID: `stage-${name.toLowerCase()}`,
  };
}

export function StagesSection({ view, night }: { view: ScoredView; night: Night }) {
  if (!night.staged) {
    return (
      <Section title="Stages" testID="stages">
        <ListCard>
          <ListRow
            icon="watch-outline"
            title="Needs a watch"
            subtitle={`${night.source} recorded no deep, light or REM sleep for this night.`}
          />
        </ListCard>
      </Section>
    );
  }
  const usuals = usualStages(view.days, view.day);
  const parts = stageParts(night, usuals);
  const scale = Math.max(...parts.map(({ value, usual }) => Math.max(value, usual?.usual ?? 0)));
  return (
    <Section
      title="Stages"
      note={usuals ? undefined : `Your usual stages show after ${FEWEST_USUAL_NIGHTS} nights.`}
      testID="stages"
    >
      <Card>
        <StackedBar
          height={14}
          parts={parts}
          summary={parts.map(({ name, value }) => `${name} ${formatDuration(value)}`).join(', ')}
        />
        <BarTable
          titles={['Stage', 'Night', 'Usual', '+/−']}
          rows={parts.map((part) => stageRow(part, night.asleep, scale))}
        />
      </Card>
    </Section>
  );
}
