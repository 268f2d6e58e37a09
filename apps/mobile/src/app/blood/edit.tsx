import { useLocalSearchParams } from 'expo-router';
import { EditPanelScreen } from '@/features/blood/edit-panel-screen';

export default function EditPanelRoute() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <EditPanelScreen id={id} />;
}
