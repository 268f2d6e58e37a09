import { useLocalSearchParams } from 'expo-router';
import { WorkoutScreen } from '@/features/training/workout-screen';

export default function WorkoutRoute() {
  const { id, date } = useLocalSearchParams<{ id: string; date?: string }>();
  return <WorkoutScreen id={id} date={date} />;
}
