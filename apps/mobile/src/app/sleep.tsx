import { useLocalSearchParams } from 'expo-router';
import { SleepScreen } from '@/features/sleep/sleep-screen';

export default function SleepRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <SleepScreen date={date} />;
}
