import { formatDuration } from '@recovery/core/format';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import type { ScoredView } from '../use-sleep-view';
import { windowOf } from '../words';

export function NapsSection({ view: { score, calendar } }: { view: ScoredView }) {
  if (score.naps.length === 0) return null;
  return (
    <Section title="Naps" note="Naps are not added to the night." testID="naps">
      <ListCard>
        {score.naps.map((nap) => (
          <ListRow
            key={nap.bedtime}
            icon="partly-sunny-outline"
            color="sleep"
            title={windowOf(calendar, nap)}
            subtitle={nap.kind === 'estimated' ? `${nap.source}, time in bed` : nap.source}
            value={formatDuration(nap.asleep)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
