import { useLocalSearchParams } from 'expo-router';
import { VitalsScreen } from '@/features/vitals/vitals-screen';

export default function VitalsRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <VitalsScreen date={date} />;
}
