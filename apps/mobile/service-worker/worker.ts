// Keeps the built web app for when its server is down. API calls match no route and pass by.
import { clientsClaim } from 'workbox-core';
import { PrecacheFallbackPlugin, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly } from 'workbox-strategies';

declare const BUILT_FILES: PrecacheEntry[];
declare const self: { skipWaiting(): Promise<void> };

// The page comes from the server whenever it answers in time, so a new build shows at once.
const newestPage = new NetworkOnly({
  networkTimeoutSeconds: 1,
  plugins: [
    {
      async fetchDidSucceed({ response }) {
        if (response.status >= 500) throw new Error('A proxy answered for a server that is down.');
        return response;
      },
    },
    new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
  ],
});

registerRoute(new NavigationRoute(newestPage));
precacheAndRoute(BUILT_FILES);
clientsClaim();
void self.skipWaiting();
