import { useApi } from '@/platform/api';
import type { Billing } from '@/platform/billing/billing';
import { createLocalBilling } from '@/platform/billing/local-billing';
import { createStoreBilling } from '@/platform/billing/store-billing';
import { useAccountState } from '../account/account-state';
import { useAccountId } from '../account/session';

/** The server decides: one that accepts local receipts sells nothing through a store. */
export const useIsLocalBilling = () =>
  useAccountState((state) => state.config?.localBilling === true);

export function useBilling(): Billing {
  const context = { accountId: useAccountId(), api: useApi() };
  return useIsLocalBilling() ? createLocalBilling(context) : createStoreBilling(context);
}
