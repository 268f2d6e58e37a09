import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Screen } from '@/components/screen';
import { update } from '@/platform/links';

export function UpdateScreen() {
  return (
    <Screen title="Update required" width="form">
      <EmptyState
        icon="arrow-up-circle-outline"
        title="This version is retired"
        message="Update Recovery Tracker to carry on. Your data stays on this device, just as you left it."
      >
        <Button label={update.label} onPress={() => void update.open()} />
      </EmptyState>
    </Screen>
  );
}
