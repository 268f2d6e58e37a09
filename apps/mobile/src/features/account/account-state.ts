import type { Entitlement, RemoteConfig } from '@recovery/contract';
import { create } from 'zustand';
import { deviceValue } from '@/platform/account-storage';
import { tokenStore } from '@/platform/tokens';
import { storedEntitlement, storedHealthAsked, storedSession, type Session } from './session';

interface AccountState {
  /** The two failures offer a retry, and `erasing` keeps the member's database closed. */
  phase: 'loading' | 'ready' | 'load-failed' | 'erasing' | 'erase-failed';
  /** The last one fetched, or null if the server has never answered. */
  config: RemoteConfig | null;
  session: Session | null;
  entitlement: Entitlement | null;
  healthAsked: boolean;
}

/** What the gates decide on. It mirrors storage, so that a launch waits for no network. */
export const useAccountState = create<AccountState>(() => ({
  phase: 'loading',
  config: null,
  session: null,
  entitlement: null,
  healthAsked: false,
}));

const storedConfig = deviceValue<RemoteConfig>('config');

export const isCurrentAccount = (accountId: string) =>
  useAccountState.getState().session?.user.id === accountId;

export async function loadAccountState(): Promise<void> {
  const [config, session] = await Promise.all([storedConfig.read(), storedSession.read()]);
  const accountId = session?.user.id;
  const entitlement = accountId ? await storedEntitlement(accountId).read() : null;
  const healthAsked = accountId ? (await storedHealthAsked(accountId).read()) === true : false;
  // This also drops tokens that an earlier install left in the keychain.
  if (!session?.live) await tokenStore.clear();
  useAccountState.setState({ phase: 'ready', config, session, entitlement, healthAsked });
}

export async function saveConfig(config: RemoteConfig): Promise<void> {
  useAccountState.setState({ config });
  await storedConfig.write(config);
}

export async function saveEntitlement(accountId: string, entitlement: Entitlement | null) {
  if (!isCurrentAccount(accountId)) return;
  useAccountState.setState({ entitlement });
  await storedEntitlement(accountId).write(entitlement);
}

export async function markHealthAsked(accountId: string): Promise<void> {
  useAccountState.setState({ healthAsked: true });
  await storedHealthAsked(accountId).write(true);
}
