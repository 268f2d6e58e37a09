import type { Page } from '@playwright/test';
import { expectWelcome, join, startTrial } from './support/gates';
import { button, heading } from './support/locators';
import { expectAccessible, screenshots } from './support/looks';
import { expect, test } from './support/test';

async function confirmDeletion(page: Page) {
  await button(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete everything').click();
}

/** The stored keys, and the names in the headers of the files where SQLite keeps its databases. */
function storedThings(page: Page) {
  return page.evaluate(async () => {
    const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    const databases: string[] = [];
    for await (const handle of pool.values()) {
      const header = await (await handle.getFile()).slice(0, 512).text();
      databases.push(header.split('\0')[0]);
    }
    return [...Object.keys(localStorage), ...databases.filter(Boolean)];
  });
}

async function expectNothingLeft(page: Page) {
  await expectWelcome(page);
  await page.reload();
  await expectWelcome(page);
  expect(await storedThings(page)).toEqual(['config']);
}

test('Acceptance 12: after deleting the account the app restarts at Welcome with no data', async ({
  app,
  page,
}) => {
  await app.start({ health: 'sample', path: '/settings' });
  const { id } = app.server.state.user;
  await button(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELET');
  await expect(button(page, 'Delete everything')).toBeDisabled();
  await expectAccessible(page);
  await screenshots(page, 'delete');
  await button(page, 'Cancel').click();
  expect(await storedThings(page)).toContainEqual(expect.stringContaining(`${id}.db`));

  await confirmDeletion(page);
  await expectNothingLeft(page);
  expect(app.server.requestsTo('deleteAccount')).toMatchObject([{ status: 204 }]);

  // The stand-in hands out the same id again, so anything that survived would show.
  await join(page);
  await startTrial(page);
  await app.expectToday();
  await expect(button(page, 'Grant access')).toBeVisible();
});

test('the real server deletes an account from the paywall', async ({ page, realServer }) => {
  await page.goto(realServer.url);
  await join(page);
  await confirmDeletion(page);
  await expectNothingLeft(page);
  await join(page);
});

for (const fault of ['down', 'nonsense', 'server_error', 'slow'] as const) {
  test(`nothing is deleted when the server is ${fault}`, async ({ app, page }) => {
    await app.start({ path: '/settings' });
    app.server.fault('deleteAccount', fault, { delayMs: 600_000 });
    await confirmDeletion(page);
    await expect.poll(() => app.server.requestsTo('deleteAccount')).not.toEqual([]);
    if (fault === 'slow') await page.clock.fastForward('00:20');
    await expect(page.getByRole('alert')).toContainText('Nothing was deleted');
    await page.reload();
    await expect(heading(page, 'Settings')).toBeVisible();
  });
}

test('a session that ends long after a failed deletion erases nothing', async ({ app, page }) => {
  await app.start({ path: '/settings', now: '2027-01-06T09:00:00Z' });
  app.server.fault('deleteAccount', 'down');
  await confirmDeletion(page);
  await expect(page.getByRole('alert')).toContainText('Nothing was deleted');
  await app.setNow('2027-01-06T10:00:00Z');
  await page.reload();
  await expect.poll(() => storedThings(page)).not.toContainEqual(expect.stringContaining('unansw'));

  app.server.state.refreshTokens.clear();
  await app.foreground();
  await expect(heading(page, 'Sign in')).toBeVisible();
  expect(await storedThings(page)).toContainEqual(expect.stringContaining('.db'));
});

test('a deletion whose reply is lost is finished at the next launch', async ({ app, page }) => {
  await app.start({ path: '/settings' });
  await expect.poll(() => app.server.requestsTo('account')).not.toEqual([]);
  await page.route('**/account', async (route) => {
    if (route.request().method() !== 'DELETE') return route.continue();
    await route.fetch();
  });
  await confirmDeletion(page);
  await expect.poll(() => app.server.state.refreshTokens.size).toBe(0);
  await page.reload();
  await expectNothingLeft(page);
});

test('a page killed while it erases finishes the job at the next launch', async ({ app, page }) => {
  await app.start({ health: 'sample', path: '/settings' });
  await expect(heading(page, 'Settings')).toBeVisible();
  // The database worker hears nothing more, so the erasing stops at its first step there.
  await page.evaluate(() => (Worker.prototype.postMessage = () => undefined));
  await confirmDeletion(page);
  await expect(page.getByText('Deleting your data')).toBeVisible();
  app.server.fault('all', 'down');
  await page.reload();
  await expectNothingLeft(page);
});

test('an account deleted elsewhere can be erased here from Sign in', async ({ app, page }) => {
  await app.start();
  app.server.state.refreshTokens.clear();
  await app.foreground();
  await button(page, 'Remove my data from this device').click();
  await button(page, 'Erase').click();
  await expectNothingLeft(page);
});
