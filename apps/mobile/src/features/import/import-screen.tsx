import { router } from 'expo-router';
import { Screen } from '@/components/screen';
import { ImportPanel } from './import-panel';

export function ImportScreen() {
  return (
    <Screen title="Import" back width="form">
      <ImportPanel onDone={() => router.dismissTo('/')} />
    </Screen>
  );
}
