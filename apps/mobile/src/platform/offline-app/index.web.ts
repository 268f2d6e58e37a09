/** The worker downloads the whole app, which must not compete with the first screen. */
const launchQuietMs = 3000;

/** Installs or updates the service worker with which the web app loads while its server is down. */
export function keepAppForOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // This fails while offline, and the next launch tries again.
  setTimeout(
    () => navigator.serviceWorker.register('/sw.js').catch(() => undefined),
    launchQuietMs,
  );
}
