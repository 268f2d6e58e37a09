import { openApi } from '@/platform/api';
import { saveConfig, useAccountState } from './account-state';
import { useServerCheck } from './use-server-check';

export async function refreshConfig(): Promise<void> {
  await saveConfig(await openApi.call('config'));
}

/** The last config fetched, which holds while the server cannot be reached. */
export function useRemoteConfig() {
  const config = useAccountState((state) => state.config);
  const phase = useAccountState((state) => state.phase);
  useServerCheck(['config'], refreshConfig, { urgent: phase === 'ready' && !config });
  return config;
}
