import { useEffect } from 'react';
import { useNow } from '@/platform/clock';
import { announceAccessEnded } from '../account/access-events';
import { saveEntitlement, useAccountState } from '../account/account-state';
import { useAccountId } from '../account/session';
import { useServerCheck } from '../account/use-server-check';
import { mayUseApp } from './access';
import { useBilling } from './use-billing';

export const entitlementKey = (accountId: string) => ['entitlement', accountId];

/** Whether the stored entitlement lets the member in. The server corrects it in the background. */
export function useAccess(): boolean {
  const accountId = useAccountId();
  const billing = useBilling();
  const entitlement = useAccountState((state) => state.entitlement);
  const allowed = mayUseApp(entitlement, useNow());

  const { refetch } = useServerCheck(entitlementKey(accountId), async (signal) => {
    const current = await billing.currentEntitlement();
    if (!signal.aborted) await saveEntitlement(accountId, current);
  });

  useEffect(() => {
    if (allowed) return;
    void announceAccessEnded('lapsed', accountId);
    // The term may have renewed, or have been bought on another device.
    void refetch();
  }, [allowed, accountId, refetch]);

  return allowed;
}
