import { Screen } from '@/components/screen';

export default function TrendsRoute() {
  return <Screen title="Trends" />;
}
