import { levelAt, reserveExtremes } from '@recovery/core';
import { aboveOrBelow } from '@recovery/core/format';
import { Hero } from '@/components/hero';
import { StatRow } from '@/components/stat-row';
import type { ReserveView } from './use-reserve-view';
import { dayClock } from './words';

function againstUsual({ score, usual, until, isOver }: ReserveView): string {
  if (!usual) return 'Your usual curve appears after five days';
  const level = levelAt(usual, until);
  const difference = score.reserve - level;
  const when = isOver ? 'at the end of a day' : 'at this time of day';
  if (difference === 0) return `The same as your usual ${when}`;
  return `${aboveOrBelow(difference)} your usual ${level} ${when}`;
}

export function ReserveSummary({ view }: { view: ReserveView }) {
  const { score, isOver } = view;
  const { high, low } = reserveExtremes(score);
  return (
    <>
      <Hero
        label={isOver ? 'Closed at' : 'Reserve now'}
        value={score.reserve}
        unit="of 100"
        color="reserve"
        comparison={againstUsual(view)}
        testID="reserve-figure"
      />
      <StatRow
        stats={[
          {
            label: 'Opened',
            value: score.reserveOpen,
            note: score.reserveRestarted ? 'restarted' : 'carried over',
          },
          { label: 'High', value: high.level, note: `at ${dayClock(view, high.time)}` },
          { label: 'Low', value: low.level, note: `at ${dayClock(view, low.time)}` },
        ]}
      />
    </>
  );
}
