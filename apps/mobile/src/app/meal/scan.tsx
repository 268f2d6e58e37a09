import { useLocalSearchParams } from 'expo-router';
import { ScanScreen } from '@/features/meals/scan-screen';

export default function ScanRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <ScanScreen date={date} />;
}
