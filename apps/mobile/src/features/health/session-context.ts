import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { HealthSession } from './health-session';
import type { HealthState } from './score-keeper';

export const HealthSessionContext = createContext<HealthSession | null>(null);

export function useHealthSession(): HealthSession {
  const session = use(HealthSessionContext);
  if (!session) throw new Error('Health data is only available inside StorageProvider.');
  return session;
}

export const useHealthState = <T>(select: (state: HealthState) => T): T =>
  useStore(useHealthSession().state, select);
