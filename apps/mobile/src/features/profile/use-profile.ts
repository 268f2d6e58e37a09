import { useHealthSession, useHealthState } from '@/features/health/session-context';

export const useProfile = () => useHealthState((state) => state.profile);

/** Saves some fields. It settles once scores that depend on them are redone. */
export const useUpdateProfile = () => useHealthSession().updateProfile;
