import type { Page } from '@playwright/test';
import { build } from 'esbuild';

const PAGE = `<!doctype html><html lang="en"><title>Watch</title>
  <body style="margin: 0"><div id="watch" style="display: flex; height: 100vh"></div>
  <script src="/simulated-watch.js"></script></body></html>`;

/** Opens the simulated watch beside the app and pairs the two. Only this page can reach it. */
export async function pairWatch(phone: Page): Promise<Page> {
  const { outputFiles } = await build({
    entryPoints: ['apps/mobile/test/simulated-watch/main.tsx'],
    bundle: true,
    write: false,
    minify: true,
    jsx: 'automatic',
    alias: { 'react-native': 'react-native-web' },
    define: { global: 'globalThis' },
  });
  const watch = await phone.context().newPage();
  await watch.setViewportSize({ width: 208, height: 248 });
  await watch.route('/simulated-watch', (route) =>
    route.fulfill({ contentType: 'text/html; charset=utf-8', body: PAGE }),
  );
  await watch.route('/simulated-watch.js', (route) =>
    route.fulfill({ contentType: 'text/javascript', body: outputFiles[0]!.text }),
  );
  await watch.goto('/simulated-watch');
  await phone.reload();
  return watch;
}
