import { formatDate } from '@/components/dates';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { ReserveView } from '../use-reserve-view';
import { describeLevels, weekDays } from './week-days';

interface Props {
  view: ReserveView;
  onOpenDay: (date: string) => void;
}

export function WeekSection({ view, onOpenDay }: Props) {
  return (
    <Section title="Day by day" action={<Text variant="label">Close</Text>}>
      <ListCard>
        {weekDays(view).map((day) => {
          const { date, levels } = day;
          const soFar = date === view.score.date && !view.isOver ? ' so far' : '';
          return (
            <ListRow
              key={date}
              title={formatDate(date)}
              subtitle={describeLevels(day)}
              value={levels ? `${levels.close}${soFar}` : undefined}
              onPress={levels ? () => onOpenDay(date) : undefined}
              testID="week-row"
            />
          );
        })}
      </ListCard>
    </Section>
  );
}
