import { Screen } from '@/components/screen';

export default function AskRoute() {
  return <Screen title="Ask" />;
}
