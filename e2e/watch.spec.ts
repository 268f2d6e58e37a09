import type { Page } from '@playwright/test';
import { sampleHealthFile } from '@recovery/imports/sample';
import type { App } from './support/app';
import { button, tab } from './support/locators';
import { pairWatch } from './support/simulated-watch';
import { expect, test } from './support/test';

const zone = 'America/New_York';
const at = (time: string) => `2027-01-06T${time}:05-05:00`;
const now = at('20:30');

/** Five days, so strain is a third of the load. Today has no load before the workout. */
function health() {
  const file = sampleHealthFile({ now: Date.parse(at('05:00')), days: 5, zone });
  return { ...file, maxHeartRate: 200, workouts: [] };
}

/** 10 minutes in zone 2, 20 in zone 3 and 10 in zone 4. It is already 7 January in UTC. */
async function recordRun(app: App, watch: Page) {
  await app.setNow(now);
  await watch.getByRole('button', { name: 'Running' }).click();
  for (const [bpm, until] of Object.entries({ 125: '20:40', 150: '21:00', 170: '21:10' })) {
    await watch.getByLabel('Sensor').fill(bpm);
    await expect(watch.getByText(`${bpm} bpm`)).toBeVisible();
    await app.setNow(at(until));
  }
  await watch.getByRole('button', { name: 'Stop' }).click();
  await expect(watch.getByText('40 min')).toBeVisible();
  await watch.getByRole('button', { name: 'Save' }).click();
}

async function startPaired(app: App) {
  await app.start({ health: health(), now, zone });
  const watch = await pairWatch(app.page);
  await expect(watch.getByText('Start Workout')).toBeVisible();
  return watch;
}

const strainOn = (watch: Page) => watch.getByRole('region', { name: 'Strain' });
const waitingOn = (watch: Page) => watch.getByText('1 saved, waiting for your iPhone');

test('Acceptance 8: a watch workout is on its day with zone minutes and strain added', async ({
  app,
  page,
}) => {
  const watch = await startPaired(app);
  await tab(page, 'Training').click();
  await recordRun(app, watch);

  await button(page, 'Wednesday 6 January: endurance').click();
  await expect(button(page, /: endurance/)).toHaveCount(1);
  await button(page, /Running/).click();
  await expect(page.getByTestId('workout-duration')).toHaveText('40m');
  await expect(page.getByTestId('zone-row')).toHaveText(
    [0, 10, 20, 10, 0].map((minutes) => new RegExp(`(?<!\\d)${minutes} min`)),
  );
  // A load of 10 × 2 + 20 × 3 + 10 × 4.
  await expect(page.getByTestId('strain-added')).toHaveText('+40');
  await expect(waitingOn(watch)).toBeHidden();
});

test('a workout waits on the watch while the app is closed, and counts once', async ({
  app,
  page,
}) => {
  const watch = await startPaired(app);
  await expect(strainOn(watch)).toHaveText(/Today\s*Strain\s*0\s*Calibrating/);
  await page.goto('about:blank');
  await recordRun(app, watch);
  await expect(waitingOn(watch)).toBeVisible();
  // Opening the watch app again sends the workout a second time.
  await watch.reload();
  await expect(waitingOn(watch)).toBeVisible();

  await page.goto('/');
  await expect(waitingOn(watch)).toBeHidden();
  await expect(strainOn(watch)).toHaveText(/Strain\s*40\s*Calibrating/);
});

test('the watch asks for the app once its scores are 12 hours old', async ({ app, page }) => {
  const watch = await startPaired(app);
  await page.goto('about:blank');
  await app.setNow('2027-01-07T08:00:00-05:00');
  await expect(strainOn(watch)).toContainText('Yesterday');
  await app.setNow('2027-01-07T08:40:00-05:00');
  await expect(watch.getByText('Open app on your iPhone')).toBeVisible();
  await expect(strainOn(watch)).toBeHidden();
});

const endings: Record<string, (app: App) => Promise<void>> = {
  async 'a lapse'(app) {
    const { state } = app.server;
    state.entitlement = { ...state.entitlement!, status: 'expired' };
    await app.page.reload();
  },
  async 'sign-out'({ page }) {
    await page.goto('/settings');
    await button(page, 'Sign out').click();
    await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  },
  async deletion({ page }) {
    await page.goto('/settings');
    await button(page, 'Delete account').click();
    await page.getByRole('dialog').getByRole('textbox').fill('DELETE');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /^Delete/ })
      .click();
  },
};

for (const [ending, end] of Object.entries(endings)) {
  test(`${ending} takes the scores off the watch`, async ({ app }) => {
    const watch = await startPaired(app);
    await expect(strainOn(watch)).toBeVisible();
    await end(app);
    await expect(watch.getByText('Open app on your iPhone')).toBeVisible();
    await expect(watch.getByText('Start Workout')).toBeHidden();
  });
}
