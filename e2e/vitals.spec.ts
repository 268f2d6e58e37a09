import { button, card } from './support/locators';
import { screenshots } from './support/looks';
import { members } from './support/members';
import { expect, test } from './support/test';

const titles = [
  'Resting heart rate',
  'HRV',
  'Breathing rate',
  'Blood oxygen',
  'Daytime heart rate',
];

async function expectEach(page, text) {
  for (const title of titles) await expect(card(page, title)).toContainText(text);
}

test('each vital is marked against its usual', async ({ app, page }) => {
  await app.start(members.ordinary());
  await button(page, /Vitals/).click();
  await expectEach(page, /^[A-Za-z ]+(Usual|Above usual|Below usual)Today\d/);
  await screenshots(page, 'vitals', { height: 1700 });
});

test('on the first day nothing is called usual', async ({ app, page }) => {
  await app.start(members.firstDay());
  await button(page, 'Vitals Learning your usual').click();
  await expectEach(page, /Calibrating 1\/14Today[^A-Z]+[A-Z].*Your usual starts with this reading/);
  await expect(page.getByTestId('deviation')).toHaveCount(0);
});

test('without a watch, only readings of the last 60 days appear, in the chosen units', async ({
  app,
  page,
}) => {
  const reading = (type, value, unit, start) => ({ type, value, unit, start, source: 'Meter' });
  const samples = [
    reading('steps', 500, 'count', '2027-01-06T08:00:00Z'),
    reading('glucose', 99, 'mg/dL', '2026-11-08T08:00:00Z'),
    reading('bp_sys', 121, 'mmHg', '2027-01-02T08:00:00Z'),
    reading('bp_dia', 78, 'mmHg', '2027-01-02T08:00:00Z'),
    reading('cycle', 2, 'count', '2026-11-07T08:00:00Z'),
  ];
  const zones = [{ from: '2026-01-01T00:00:00Z', zone: 'UTC' }];
  await app.start({ health: { birthYear: 1990, zones, samples }, path: '/vitals' });
  await expectEach(page, 'Needs a watch');
  await expect(page.getByText('121/78 mmHg')).toBeVisible();
  await expect(page.getByText('5.5 mmol/L')).toBeVisible();
  await expect(page.getByText('Cycle flow')).toHaveCount(0);

  await page.goto('/settings');
  await page.getByRole('radio', { name: 'Imperial' }).click();
  await expect(page.getByRole('radio', { name: 'Imperial' })).toBeChecked();
  await page.goto('/vitals');
  await expect(page.getByText('99 mg/dL')).toBeVisible();
});
