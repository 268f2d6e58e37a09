import type { Page } from '@playwright/test';
import { heading } from './support/locators';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'allow' });

const expectKept = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe('activated');

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

test('the app reloads, and opens unseen screens, with the server stopped', async ({
  app,
  page,
}) => {
  await app.start({ health: 'sample' });
  await expectKept(page);
  await app.foreground();
  await app.server.stop();
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Network.clearBrowserCache');

  await page.reload();
  await app.expectToday();
  await expect(page.getByText(/sample data/i).first()).toBeVisible();
  await page.goto('/settings');
  await expect(heading(page, 'Settings')).toBeVisible();

  const apiReplies = (await cachedPaths(page)).filter((path) => !/\.\w+$/.test(path));
  expect(apiReplies).toEqual([]);
});

test('the kept page gives way to a new build, and stands in for a failing server', async ({
  app,
  page,
  context,
}) => {
  await app.start();
  await expectKept(page);
  const home = `${app.server.url}/`;

  await context.route(home, (route) => route.fulfill({ contentType: 'text/html', body: 'Newer' }));
  await page.reload();
  await expect(page.getByText('Newer')).toBeVisible();

  await context.route(home, (route) => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await page.reload();
  await app.expectToday();

  await context.route(home, () => undefined);
  await page.reload();
  await app.expectToday();
});
