/**
 * Stops a release bundle for a phone that has no safe way to reach its server.
 * The web build needs no address, since it calls the server that serves it.
 *
 * @param {{ dev: boolean, platform?: string | null }} bundle
 * @param {string | undefined} address
 */
function requireApiAddress({ dev, platform }, address = '') {
  if (dev || (platform !== 'ios' && platform !== 'android')) return;
  if (URL.canParse(address) && new URL(address).protocol === 'https:') return;
  throw new Error(
    `A release build needs EXPO_PUBLIC_API_URL set to the server's https:// address, not "${address}".`,
  );
}

module.exports = { requireApiAddress };
