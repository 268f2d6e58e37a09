import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { sampleHealthFile } from '@recovery/imports/sample';
import { button, heading } from './support/gates';
import { chooseFile, expectImported, fileOf } from './support/import-health';
import { expectAccessible, screenshots } from './support/looks';
import { signedInStorage } from './support/signed-in-storage';
import { failAtNextLaunch, freezeAt } from './support/sqlite-worker';
import { expect, test } from './support/test';

const zone = 'Europe/London';
const now = Date.parse('2026-12-16T19:10:00Z');
const healthOf = (days, seed = 1) => sampleHealthFile({ now, days, zone, seed });
const fileWith = (days, seed?) => fileOf('health.json', JSON.stringify(healthOf(days, seed)));
const member = { health: healthOf(20), now, zone };

const cards = (page) => page.getByTestId(/^(recovery|strain|sleep|reserve|stress)-card$/);

/** A finished day's figures after a fresh load, which the running clock cannot move. */
async function storedDay(page) {
  await page.goto('/?date=2026-12-14');
  await expect(cards(page)).toHaveCount(5);
  return cards(page).allInnerTexts();
}

async function download(page, name) {
  const started = page.waitForEvent('download');
  await button(page, name).click();
  return (await started).path();
}

async function restore(page, file) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Restore from a file').click();
  await (await chooser).setFiles(file);
  await page.getByRole('dialog').getByRole('button', { name: 'Replace' }).click();
}

test('a second tab waits, and opens by itself when the first closes', async ({ app, page }) => {
  await app.start(member);
  const recovery = await page.getByTestId('recovery-score').innerText();
  const second = await page.context().newPage();
  await second.goto('/');
  await expect(heading(second, 'The app is open in another tab')).toBeVisible();
  await expectAccessible(second);
  await screenshots(second, 'second-tab');

  await page.close();
  await expect(second.getByTestId('recovery-score')).toHaveText(recovery);
});

test('a kill while an import is stored keeps the old data, and one while it is scored the new', async ({
  app,
  page,
}) => {
  await app.start(member);
  const before = await storedDay(page);
  const importUntil = async (...steps) => {
    await page.goto('/import');
    await expect(button(page, 'Choose a file')).toBeVisible();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    const { frozen } = await freezeAt(page, steps);
    await (await chooser).setFiles(fileWith(70, 2));
    await frozen();
  };

  await importUntil('insert into "packs"', 'commit');
  expect(await storedDay(page)).toEqual(before);

  await importUntil('insert into "packs"', 'insert into "digests"', 'insert into "digests"');
  await page.goto('/?date=2026-12-14');
  await expect(cards(page)).toHaveCount(5);
  await expect.poll(() => cards(page).allInnerTexts()).not.toEqual(before);
  const caughtUp = await storedDay(page);
  await page.goto('/import');
  await chooseFile(page, fileWith(70, 2));
  await expectImported(page);
  expect(await storedDay(page)).toEqual(caughtUp);
});

test('a setting that was saved just before a kill is kept, and scores follow it', async ({
  app,
  page,
}) => {
  await app.start(member);
  const before = await page.getByTestId('strain-card').innerText();
  await page.goto('/settings');
  await button(page, /Max heart rate/).click();
  await page.getByRole('dialog').getByRole('textbox').fill('160');
  const { frozen } = await freezeAt(page, ['update "profile"', 'insert into "digests"']);
  await button(page, 'Save').click();
  await frozen();

  await page.reload();
  await expect(button(page, /Max heart rate/)).toContainText('160 bpm');
  await button(page, 'Back').click();
  await expect.poll(() => page.getByTestId('strain-card').innerText()).not.toEqual(before);
});

test('a kill during the first migration does not stop the next launch', async ({ app, page }) => {
  await app.install({ now, zone });
  const { frozen } = await freezeAt(page, ['commit'], { atLaunch: true });
  await app.start({ now, zone, path: '/settings' });
  await frozen();
  await page.goto('/import');
  await chooseFile(page, fileWith(20));
  await expectImported(page);
  await storedDay(page);
});

test('full storage refuses an import by name and loses nothing', async ({ app, page }) => {
  await app.start(member);
  const before = await storedDay(page);
  await page.goto('/import');
  const devtools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  const { usage } = await devtools.send('Storage.getUsageAndQuota', { origin });
  await devtools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: usage + 200_000 });

  await chooseFile(page, fileWith(400, 2));
  await expect(page.getByRole('alert')).toContainText('Storage on this device is full');
  await screenshots(page, 'storage-full');
  expect(await storedDay(page)).toEqual(before);

  await page.goto('/import');
  await devtools.send('Storage.overrideQuotaForOrigin', { origin });
  await chooseFile(page, fileWith(400, 2));
  await expectImported(page);
  expect(await storedDay(page)).not.toEqual(before);
});

test('a failure at start-up offers an export that restores, and a retry', async ({ app, page }) => {
  await app.start(member);
  const before = await storedDay(page);
  await failAtNextLaunch(page, '"birth_year"');
  await page.goto('/settings');
  await expect(page.getByRole('alert')).toContainText('Your data did not open');
  await expectAccessible(page);
  await screenshots(page, 'start-up-failure');
  const rescued = await download(page, 'Export my data');

  await button(page, 'Try again').click();
  await restore(page, rescued);
  await expect(page.getByText('Your data has been restored.')).toBeVisible();
  expect(await storedDay(page)).toEqual(before);
});

test('an export brings everything back, and a cut-off one changes nothing', async ({
  app,
  page,
}) => {
  await app.start(member);
  const before = await storedDay(page);
  await page.goto('/settings');
  const saved = await readFile(await download(page, 'Export all data'));
  await page.goto('/import');
  await chooseFile(page, fileWith(30, 2));
  await expectImported(page);
  const replaced = await storedDay(page);
  expect(replaced).not.toEqual(before);

  await page.goto('/settings');
  await restore(page, fileOf('backup.jsonl', saved.subarray(0, saved.length / 2)));
  await expect(page.getByRole('alert')).toContainText(/cut off .* Your data is unchanged/);
  await expectAccessible(page);
  await screenshots(page, 'restore-refused', { height: 1700 });
  expect(await storedDay(page)).toEqual(replaced);

  await page.goto('/settings');
  await restore(page, fileOf('backup.jsonl', saved));
  await expect(page.getByText('Your data has been restored.')).toBeVisible();
  expect(await storedDay(page)).toEqual(before);
});

test('an open app follows midnight, the morning and a clock that is set back', async ({
  app,
  page,
}) => {
  await app.start({ health: 'sample', now, zone });
  const main = page.getByRole('main');
  await expect(main).toContainText('Wed 16 December');
  const sleep = page.getByTestId('sleep-duration');
  const wednesdaysSleep = await sleep.innerText();

  await app.setNow('2026-12-17T00:01:00Z');
  await expect(heading(page, 'Yesterday')).toBeVisible();
  await expect(sleep).toHaveText(wednesdaysSleep);

  await app.setNow('2026-12-17T10:00:00Z');
  await expect(main).toContainText('Thu 17 December');
  await expect(sleep).not.toHaveText(wednesdaysSleep);

  await app.setNow(now);
  await expect(main).toContainText('Wed 16 December');
  await expect(sleep).toHaveText(wednesdaysSleep);
});

test('a new zone moves today and leaves past days as they were', async ({ app, page }) => {
  await app.start(member);
  const before = await storedDay(page);
  await page.goto('/');
  await expect(heading(page, 'Today')).toBeVisible();

  await app.setZone('Asia/Tokyo');
  await app.foreground();
  await expect(async () => {
    await app.setNow(await page.evaluate(() => Date.now() + 16 * 60_000));
    await expect(heading(page, 'Yesterday')).toBeVisible({ timeout: 3000 });
  }).toPass({ timeout: 20_000 });
  expect(await storedDay(page)).toEqual(before);
});

test('a late record says what changed in a score that was seen', async ({ app, page }) => {
  await app.start(member);
  await expect(page.getByTestId('recovery-score')).toBeVisible();
  const { sleep } = member.health;
  const night = sleep.filter(({ stage, end }) => stage !== 'inBed' && end > '2026-12-15T20');
  const { start: end, source } = night[0];
  const start = new Date(Date.parse(end) - 38 * 60_000).toISOString();
  const later = { ...member.health, sleep: [...sleep, { stage: 'light', source, start, end }] };

  await page.goto('/import');
  await chooseFile(page, fileOf('health.json', JSON.stringify(later)));
  await expectImported(page);
  await page.goto('/score/recovery');
  await expect(page.getByTestId('score-changes')).toContainText(
    /\d+ → \d+ at 19:1\d.*Apple Watch added 38 minutes/s,
  );
  await screenshots(page, 'score-changed', { height: 1500 });
});

test('a launch waits for files that the page before still holds', async ({ app, page }) => {
  await app.start(member);
  const before = await storedDay(page);
  const holder = await page.context().newPage();
  await page.goto('/config');
  await holder.goto('/config');
  await holder.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const pool = await root.getDirectoryHandle('expo-sqlite');
    const { value: file } = await pool.values().next();
    while (!(window.held = await file.createWritable().catch(() => null)));
  });

  await page.goto('/?date=2026-12-14');
  await expect(page.getByText('Opening your data')).toBeVisible();
  await holder.evaluate(() => window.held.abort());
  await expect(cards(page)).toHaveCount(5);
  expect(await cards(page).allInnerTexts()).toEqual(before);
});

test('many accounts can use one browser', async ({ app, page }) => {
  await app.start({ ...member, path: '/settings' });
  const { user, entitlement } = app.server.state;
  for (let other = 0; other < 5; other++) {
    const id = randomUUID();
    Object.assign(app.server.state, {
      user: { ...user, id },
      entitlement: { ...entitlement, userId: id },
    });
    await page.evaluate(
      (entries) => entries.forEach(({ name, value }) => localStorage.setItem(name, value)),
      signedInStorage(app.server).origins[0].localStorage,
    );
    await page.goto('/');
    await expect(button(page, 'Grant access')).toBeVisible();
  }
});
