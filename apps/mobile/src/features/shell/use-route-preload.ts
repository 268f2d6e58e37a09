import { ctx as routes } from 'expo-router/_ctx';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** The tabs and the screens that Today opens. */
const oneTapAway = /^\.\/(\(tabs\)|score|sleep|reserve|vitals|settings)[./]/;
const afterLaunchMs = 1000;
const betweenRoutesMs = 100;

/**
 * On the web each route is a download, and React holds back a screen that had to wait for 300 ms.
 * So the nearest routes are fetched, one at a time, once the first screen is up.
 */
export function useRoutePreload(): void {
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const waiting = routes.keys().filter((route: string) => oneTapAway.test(route));
    let timer = setTimeout(loadNext, afterLaunchMs);

    async function loadNext() {
      const route = waiting.shift();
      if (!route) return;
      // A route that fails here is asked for again when it is opened.
      await Promise.allSettled([routes(route)]);
      timer = setTimeout(loadNext, betweenRoutesMs);
    }

    return () => {
      waiting.length = 0;
      clearTimeout(timer);
    };
  }, []);
}
