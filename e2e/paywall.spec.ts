import type { Page } from '@playwright/test';
import { join, signOut, startTrial } from './support/gates';
import { button, heading } from './support/locators';
import { screenshots } from './support/looks';
import { expect, test } from './support/test';

const expectPaywall = (page: Page) => expect(heading(page, 'Choose your plan')).toBeVisible();

const rehearse = (page: Page, rehearsal: object) =>
  page.evaluate((text) => localStorage.setItem('local-billing', text), JSON.stringify(rehearsal));

test('Acceptance 11: an expired trial shows the paywall, and a restore opens Today', async ({
  app,
  page,
}) => {
  await app.install({ now: '2027-01-06T09:00:00Z' });
  await join(page);
  await expect(page.getByText('nothing is charged')).toBeVisible();
  await startTrial(page);
  await app.expectToday();

  await app.setNow('2027-01-13T08:30:00Z');
  await page.reload();
  await app.expectToday();
  await app.setNow('2027-01-13T09:30:00Z');
  await expectPaywall(page);
  await expect(button(page, 'Subscribe')).toBeVisible();
  await expect(page.getByText(/days free/)).toHaveCount(0);

  await button(page, 'Restore purchases').click();
  await expect(page.getByRole('status')).toContainText('No active subscription');
  await screenshots(page, 'lapsed', { height: 1200 });
  const { state } = app.server;
  state.entitlement = { ...state.entitlement, status: 'active', expiresAt: '2028-01-13T09:00:00Z' };
  await button(page, 'Restore purchases').click();
  await app.expectToday();
});

test('the chosen plan is the one bought', async ({ app, page }) => {
  await app.install({ path: '/settings' });
  await join(page);
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await startTrial(page);
  await expect(page.getByText('Monthly plan')).toBeVisible();
  await expect(page.getByText('Free trial until 13 January 2027')).toBeVisible();
});

test('a cancelled, pending or failed purchase leaves the paywall', async ({ app, page }) => {
  await app.install();
  await join(page);
  for (const [purchase, message] of [
    ['cancelled', 'was cancelled'],
    ['pending', 'waiting for approval'],
    ['failed', 'did not go through'],
  ]) {
    await rehearse(page, { purchase });
    await startTrial(page);
    await expect(page.getByText(message)).toBeVisible();
    await expectPaywall(page);
  }
  expect(app.server.state.entitlement).toBeNull();
});

test('a purchase that is retried after a failure is made once', async ({ app, page }) => {
  await app.install();
  await join(page);
  for (const fault of ['down', 'nonsense', 'lost-reply'] as const) {
    app.server.fault('verifyReceipt', fault);
    await startTrial(page);
    await expect(page.getByRole('alert')).toContainText(fault === 'nonsense' ? 'read' : 'reached');
  }
  app.server.clearFaults();
  await startTrial(page);
  await app.expectToday();
  expect(app.server.state.purchaseIds.size).toBe(1);
  expect(app.server.state.entitlement.status).toBe('trial');
});

test('plans that did not load can be tried again', async ({ app, page }) => {
  app.server.fault('config', 'down');
  app.server.fault('entitlement', 'nonsense');
  await app.install();
  await join(page);
  await expect(page.getByRole('alert')).toContainText('The plans did not load');
  app.server.clearFaults();
  await button(page, 'Try again').click();
  await startTrial(page);
  await app.expectToday();
});

test('grace keeps the app open, and a lapse closes it', async ({ app, page }) => {
  await app.start({ path: '/settings' });
  await expect(page.getByText('Active until')).toBeVisible();
  await rehearse(page, { status: 'grace' });
  await app.foreground();
  await expect(page.getByText('The last payment failed')).toBeVisible();

  await rehearse(page, { status: 'expired' });
  await app.foreground();
  await expectPaywall(page);
  await expect(button(page, /Export/)).toBeVisible();
  await expect(button(page, 'Delete account')).toBeVisible();
  await signOut(page);
});

test('a server without local billing sells nothing in a browser', async ({ app, page }) => {
  app.server.state.config.localBilling = false;
  await app.install();
  await rehearse(page, { status: 'active' });
  await join(page);
  await expect(page.getByText('Subscribe in the phone app')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(0);
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('No active subscription')).toBeVisible();
});
