import { expect, test } from './support/test';

test('the app runs at the pinned time and zone, also after a reload', async ({ app, page }) => {
  await app.start({ now: '2026-07-01T03:00:00Z', zone: 'America/New_York' });
  await page.reload();
  await app.expectToday();
  const localTime = await page.evaluate(() => [new Date().getDate(), new Date().getHours()]);
  expect(localTime).toEqual([30, 23]);
});
