import { useLocalSearchParams } from 'expo-router';
import { EditMealScreen } from '@/features/meals/meal-screens';

export default function EditMealRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditMealScreen id={id} />;
}
