/** Google's answer belongs to the sign-in that is waiting for it, and is not a screen. */
export const redirectSystemPath = ({ path }: { path: string }) =>
  path.includes('oauthredirect') ? '/' : path;
