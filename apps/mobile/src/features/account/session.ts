import type { Entitlement, User } from '@recovery/contract';
import { createContext, use } from 'react';
import { accountValue, deviceValue } from '@/platform/account-storage';

export interface Session {
  user: User;
  /** False once the server has ended it, until the member signs in again. */
  live: boolean;
}

export const storedSession = deviceValue<Session>('session');

export const storedEntitlement = (accountId: string) =>
  accountValue<Entitlement | null>(accountId, 'entitlement');

/** Whether the member has been through the health permission screen on this device. */
export const storedHealthAsked = (accountId: string) =>
  accountValue<boolean>(accountId, 'health-asked');

export const UserContext = createContext<User | null>(null);

export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('This screen belongs behind the sign-in gate.');
  return user;
}

export const useAccountId = () => useUser().id;
