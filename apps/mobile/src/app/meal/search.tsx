import { useLocalSearchParams } from 'expo-router';
import { FoodSearchScreen } from '@/features/meals/food-search-screen';

export default function FoodSearchRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <FoodSearchScreen date={date} />;
}
