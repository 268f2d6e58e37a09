import type { User } from '@recovery/contract';
import { lazy, useEffect, useState, type ReactNode } from 'react';
import { accountApi, ApiContext } from '@/platform/api';
import { useAccountState } from '../account/account-state';
import { UserContext } from '../account/session';
import { followOtherTabs, loseSession } from '../account/sign-in-out';
import { useAccountSync } from '../account/use-account-sync';
import { useClearPendingQuestions } from '../ask/use-clear-pending';
import { useAccess } from '../billing/use-access';
import { Companions } from '../shell/companions';
import { StorageProvider } from '../storage/storage-provider';

const HealthScreen = lazy(() => import('./health-screen'));
const PaywallScreen = lazy(() => import('./paywall-screen'));

/** Opens the member's own client and storage, then asks for health access and a subscription. */
export function MemberGates({ user, children }: { user: User; children: ReactNode }) {
  const [api] = useState(() => accountApi(user.id, () => void loseSession(user.id)));
  useEffect(() => followOtherTabs(user.id), [user.id]);
  return (
    <UserContext value={user}>
      <ApiContext value={api}>
        <StorageProvider accountId={user.id} birthYear={user.birthYear}>
          <AccessGates>{children}</AccessGates>
        </StorageProvider>
      </ApiContext>
    </UserContext>
  );
}

function AccessGates({ children }: { children: ReactNode }) {
  const healthAsked = useAccountState((state) => state.healthAsked);
  const subscribed = useAccess();
  useAccountSync();
  useClearPendingQuestions();
  if (!healthAsked) return <HealthScreen />;
  if (!subscribed) return <PaywallScreen />;
  return (
    <>
      {children}
      <Companions />
    </>
  );
}
