import { Screen } from '@/components/screen';

export default function TrainingRoute() {
  return <Screen title="Training" />;
}
