import { useLocalSearchParams } from 'expo-router';
import { TodayScreen } from '@/features/today/today-screen';

export default function TodayRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <TodayScreen date={date} />;
}
