import { useLocalSearchParams } from 'expo-router';
import { PanelScreen } from '@/features/blood/panel-screen';

export default function PanelRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PanelScreen id={id} />;
}
