import { ListCard } from '@/components/list-card';
import { ListRow, type ListRowProps } from '@/components/list-row';
import { Section } from '@/components/section';

// prettier-ignore
const types: ListRowProps[] = [
  { icon: 'pulse', title: 'Heart rate variability', subtitle: 'A main input to recovery, and to daytime stress' },
  { icon: 'heart-outline', title: 'Resting heart rate', subtitle: 'Compared with your usual, for recovery' },
  { icon: 'moon-outline', title: 'Sleep', subtitle: 'Stages, debt and the night’s charge to your reserve' },
  { icon: 'barbell-outline', title: 'Heart rate and workouts', subtitle: 'Zones, strain and your training calendar' },
  { icon: 'leaf-outline', title: 'Breathing rate and blood oxygen', subtitle: 'Marked usual, above or below in Vitals' },
  { icon: 'footsteps-outline', title: 'Steps', subtitle: 'Shown in Trends' },
  { icon: 'water-outline', title: 'Blood pressure, glucose and cycle', subtitle: 'Shown only if you record them, and never scored' },
];

export function HealthTypes() {
  return (
    <Section
      title="What is read, and why"
      note="A watch is recommended for heart rate variability, sleep stages and daytime heart rate. Your baseline takes about two weeks of data."
    >
      <ListCard>
        {types.map((type) => (
          <ListRow key={type.title} {...type} />
        ))}
      </ListCard>
    </Section>
  );
}
