import type { DayScore, Night } from '@recovery/core';
import { capitalise, formatDuration, formatList } from '@recovery/core/format';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { methodOf } from '../words';

interface Props {
  score: DayScore;
  night: Night;
  onCorrect: () => void;
}

export function SourceSection({ score, night, onCorrect }: Props) {
  const others = score.sleepOffers
    .filter(({ source }) => source !== night.source)
    .map(
      ({ source, asleep, kind }) =>
        `${source} (${formatDuration(asleep)} ${kind === 'estimated' ? 'in bed' : 'asleep'})`,
    );
  const also = others.length > 0 ? ` Also recorded by ${formatList(others)}.` : '';
  return (
    <Section title="Source" testID="source">
      <ListCard>
        <ListRow
          icon={night.kind === 'estimated' ? 'phone-portrait-outline' : 'watch-outline'}
          color="sleep"
          title={night.source}
          subtitle={`${capitalise(methodOf(night))}.${also}`}
          onPress={onCorrect}
        />
      </ListCard>
    </Section>
  );
}
