import { Screen } from '@/components/screen';

export default function LogRoute() {
  return <Screen title="Log" />;
}
