import { useMutation } from '@tanstack/react-query';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { markHealthAsked } from '../account/account-state';
import { useAccountId } from '../account/session';
import { useHealthActions, useHealthStatus } from '../health/use-health';
import { HealthTypes } from './health-types';

/** Whatever the member answers, the gate opens: Today offers access again. */
export default function HealthScreen() {
  const accountId = useAccountId();
  const { hasHealthStore } = useHealthStatus();
  const { requestAccess, setSample } = useHealthActions();
  const answer = useMutation({
    async mutationFn(choice: 'connect' | 'sample' | 'done') {
      if (choice === 'connect') await requestAccess();
      if (choice === 'sample') await setSample(true);
      await markHealthAsked(accountId);
    },
  });
  const choose = (choice: Parameters<typeof answer.mutate>[0]) => ({
    onPress: () => answer.mutate(choice),
    busy: answer.isPending && answer.variables === choice,
  });

  return (
    <Screen
      title="Your health data"
      width="form"
      action={<Button label="Not now" variant="text" {...choose('done')} />}
      footer={
        <>
          {answer.isError && <Notice tone="error" message={answer.error.message} />}
          {hasHealthStore && <Button label="Connect health data" {...choose('connect')} />}
          <Button label="Try sample data" variant="secondary" {...choose('sample')} />
        </>
      }
    >
      <Text color="textSecondary">
        Your scores are worked out on this device, from what your watch and phone already collect.
        These records are never uploaded.
      </Text>
      <HealthTypes />
    </Screen>
  );
}
