import { readFile } from 'node:fs/promises';
import { chooseFile, expectImported, fileOf } from './support/import-health';
import { button } from './support/locators';
import { expectAccessible, screenshots } from './support/looks';
import { failAtNextLaunch } from './support/sqlite-worker';
import { fileWith, member, storedDay } from './support/stored-day';
import { expect, test } from './support/test';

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
