import { useShallow } from 'zustand/react/shallow';
import type { HealthSession } from './health-session';
import type { HealthState } from './score-keeper';
import { useHealthSession, useHealthState } from './session-context';

/** HealthKit never admits a denial: there, `granted` without data is as much as can be known. */
function accessOf({ profile, denied }: HealthState): 'unasked' | 'denied' | 'granted' {
  if (!profile.healthConnected) return 'unasked';
  return denied ? 'denied' : 'granted';
}

export function useHealthStatus() {
  const { hasHealthStore } = useHealthSession();
  return useHealthState(
    useShallow((state) => ({
      hasHealthStore,
      access: accessOf(state),
      hasData: state.overview.last !== null,
      sample: state.profile.sampleZone !== null,
      syncing: state.syncing,
      progress: state.progress,
      problem: state.scoringProblem ?? state.syncProblem,
    })),
  );
}

type Action =
  | 'refresh'
  | 'requestAccess'
  | 'openAccessSettings'
  | 'setSample'
  | 'importRecords'
  | 'saveWatchWorkout';

export const useHealthActions = (): Pick<HealthSession, Action> => useHealthSession();
