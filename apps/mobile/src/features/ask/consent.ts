import type { HealthSession } from '../health/health-session';

/** Calls `listener` each time AI sharing is switched off, until the result is called. */
export const onConsentWithdrawn = ({ state }: Pick<HealthSession, 'state'>, listener: () => void) =>
  state.subscribe(({ profile }, before) => {
    if (before.profile.aiConsent && !profile.aiConsent) listener();
  });
