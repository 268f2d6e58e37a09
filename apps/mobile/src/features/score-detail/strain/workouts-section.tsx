import { Section } from '@/components/section';
import { WorkoutList } from '@/features/training/workout-list';
import type { DetailProps } from '../detail-props';

export function WorkoutsSection({ score, calendar }: DetailProps) {
  if (score.workouts.length === 0) return null;
  return (
    <Section title="Workouts and the strain they added">
      <WorkoutList score={score} calendar={calendar} />
    </Section>
  );
}
