import { useApi } from '@/platform/api';
import { useProfile } from '../profile/use-profile';
import { forgetFailedDeletion } from './deletion';
import { useAccountId } from './session';
import { useServerCheck } from './use-server-check';

/** Keeps the server's copy of the AI consent and the units equal to this device's. */
export function useAccountSync(): void {
  const api = useApi();
  const accountId = useAccountId();
  const { aiConsent, units } = useProfile();

  useServerCheck(['account', accountId, aiConsent, units], async (signal) => {
    const user = await api.call('account', { signal });
    await forgetFailedDeletion(accountId);
    if (user.aiConsent === aiConsent && user.units === units) return;
    await api.call('updateAccount', { body: { aiConsent, units }, signal });
  });
}
