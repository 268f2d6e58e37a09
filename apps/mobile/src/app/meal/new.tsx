import { useLocalSearchParams } from 'expo-router';
import { ChosenFoodScreen } from '@/features/meals/meal-screens';

export default function ChosenFoodRoute() {
  const { date } = useLocalSearchParams<{ date?: string }>();
  return <ChosenFoodScreen date={date} />;
}
