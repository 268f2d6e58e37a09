import { useLocalSearchParams } from 'expo-router';
import { ReserveScreen } from '@/features/reserve/reserve-screen';

export default function ReserveRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <ReserveScreen date={date} />;
}
