import type { StandIn } from '@recovery/api/stand-in';

/** What the app keeps in the browser once a member has passed every gate. */
export function signedInStorage(server: StandIn) {
  const { user, accessToken, refreshToken } = server.signIn();
  const values = {
    config: server.state.config,
    session: { user, live: true },
    tokens: { accountId: user.id, accessToken, refreshToken },
    [`account/${user.id}/health-asked`]: true,
    [`account/${user.id}/entitlement`]: server.state.entitlement,
  };
  const localStorage = Object.entries(values).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: server.url, localStorage }] };
}
