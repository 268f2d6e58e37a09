import { DAY } from '@recovery/core';
import { button } from './support/locators';
import { screenshots } from './support/looks';
import { members } from './support/members';
import { expect, test } from './support/test';

const toNumber = (text) => Number(text.replace(/,/g, ''));
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function listedValues(page) {
  await button(page, 'Day by day').click();
  const rows = await page.getByTestId('trend-day').allInnerTexts();
  return rows.map((row) => row.split('\n').at(-1));
}

/** Phone and watch count the same walk, and the watch counts more of it. */
function walker() {
  const samples = Array.from({ length: 40 }, (_, back) => {
    const start = new Date(Date.parse('2027-01-06T08:00:00Z') - back * DAY).toISOString();
    return [
      { type: 'steps', value: 4000 + back * 100, unit: 'count', start, source: 'Watch' },
      { type: 'steps', value: 3000, unit: 'count', start, source: 'Phone' },
    ];
  }).flat();
  return { birthYear: 1990, zones: [{ from: '2026-01-01T00:00:00Z', zone: 'UTC' }], samples };
}

test('Acceptance 9: 30 days of steps show 30 points and a dashed average at their mean', async ({
  app,
  page,
}) => {
  await app.start({ health: walker(), path: '/trends' });
  await choose(page, 'Steps');
  await choose(page, '30 days');
  const chart = page.getByTestId('trend-chart');
  await expect(chart.getByRole('img').first()).toHaveAccessibleName(
    'Steps over 30 days: 30 points and a dashed average at 5,450.',
  );
  await expect(page.getByTestId('trend-average')).toHaveText('5,450');
  const values = (await listedValues(page)).map(toNumber);
  expect(values).toEqual(Array.from({ length: 30 }, (_, back) => 4000 + back * 100));

  await expect(chart.locator('canvas')).toBeVisible({ timeout: 60_000 });
  await screenshots(page, 'trends-steps');
});

test('without WebGL the chart is still drawn, with its average amid the points', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });
  await app.start({ health: walker(), path: '/trends' });
  await choose(page, 'Steps');
  const series = page.getByTestId('trend-svg');
  await expect(series.locator('circle')).toHaveCount(30);
  await page.clock.fastForward(5000);
  const heights = await series
    .locator('circle')
    .evaluateAll((dots) => dots.map((dot) => Number(dot.getAttribute('cy'))));
  const average = Number(await series.locator('line[stroke-dasharray]').getAttribute('y1'));
  expect(average).toBeCloseTo(heights.reduce((sum, height) => sum + height) / 30);
  await screenshots(page, 'trends-svg');
});

test('a missing day is a gap, and stays out of the average', async ({ app, page }) => {
  await app.start({ ...members.missingNights(), path: '/trends' });
  await choose(page, '14 days');
  await choose(page, 'Strain');
  const listed = await listedValues(page);
  const values = listed.filter((value) => value !== 'Missing').map(toNumber);
  expect([listed.length, values.length]).toEqual([14, 13]);
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  await expect(page.getByTestId('trend-average')).toHaveText(String(Math.round(mean)));

  for (const metric of ['Recovery', 'HRV', 'Resting heart rate', 'Sleep']) {
    await choose(page, metric);
    await expect(page.getByRole('img', { name: `${metric} over 14 days` })).toBeVisible();
  }
  await screenshots(page, 'trends-sleep');
});

test('a metric without readings says so', async ({ app, page }) => {
  await app.start({ ...members.phoneOnly(), path: '/trends' });
  await choose(page, 'HRV');
  await expect(page.getByText('No HRV in these days')).toBeVisible();
});
