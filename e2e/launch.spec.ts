import { gzipSync } from 'node:zlib';
import { button } from './support/locators';
import { members } from './support/members';
import { expect, test } from './support/test';

const BUDGET_BYTES = 770_000;

test('Today needs only the page’s own scripts, which fit the budget', async ({ app, page }) => {
  await app.start(members.ordinary());
  const html = await (await page.request.get('/')).text();
  const upFront = [...html.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  const scripts: Buffer[] = [];
  await page.route('**/*.js', async (route) => {
    const { pathname } = new URL(route.request().url());
    // Any other script is left unanswered.
    if (!upFront.includes(pathname) && !pathname.includes('/worker-')) return;
    const response = await route.fetch();
    scripts.push(await response.body());
    await route.fulfill({ response });
  });

  await page.reload({ waitUntil: 'commit' });
  await expect(button(page, /^Recovery \d+/)).toBeVisible();
  expect(scripts.reduce((sum, body) => sum + gzipSync(body).length, 0)).toBeLessThan(BUDGET_BYTES);
  expect(scripts.some((body) => body.includes('$ZodType'))).toBe(false);
});
