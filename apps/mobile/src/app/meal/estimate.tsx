import { useLocalSearchParams } from 'expo-router';
import { EstimateScreen } from '@/features/meals/meal-screens';

export default function EstimateRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <EstimateScreen date={date} />;
}
