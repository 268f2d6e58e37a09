import type { ScoredWorkout } from '@recovery/core';
import { router } from 'expo-router';
import {
  capitalise,
  formatClockMinute,
  formatDuration,
  formatNumber,
  formatSigned,
} from '@/components/format';
import { ListCard } from '@/components/list-card';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import type { DetailProps } from '../detail-props';

export function WorkoutsSection({ score, calendar }: DetailProps) {
  if (score.workouts.length === 0) return null;

  function describe({ start, minutes, load, source, estimatedMinutes }: ScoredWorkout): string {
    const facts = [
      formatClockMinute(calendar.clockMinute(start)),
      formatDuration(minutes),
      `load ${formatNumber(load)}`,
      source,
    ];
    if (estimatedMinutes > 0)
      facts.push(`${formatDuration(estimatedMinutes)} estimated without heart rate`);
    return facts.join(' · ');
  }

  return (
    <Section title="Workouts and the strain they added">
      <ListCard>
        {score.workouts.map((workout) => (
          <ListRow
            key={workout.id}
            title={capitalise(workout.activity)}
            subtitle={describe(workout)}
            value={formatSigned(workout.strainAdded)}
            onPress={() =>
              router.push({
                pathname: '/workout/[id]',
                params: { id: workout.id, date: score.date },
              })
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
