import { importHealth } from './support/import-health';
import { screenshots } from './support/looks';
import { members } from './support/members';
import {
  duration,
  expectDebtAddsUp,
  expectStagesAddUp,
  lastScore,
  minutesOf,
} from './support/sleep';
import { expect, test } from './support/test';

const date = '2026-12-16';

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function saveTimes(page, bedtime, wake) {
  await page.getByRole('textbox', { name: 'Bedtime' }).fill(bedtime);
  await page.getByRole('textbox', { name: 'Wake' }).fill(wake);
  await press(page, 'Save');
}

test('another device can be picked, survives a re-import and is undone', async ({ app, page }) => {
  const member = members.twoDevices();
  await app.start({ ...member, path: '/sleep' });
  await press(page, 'Correct this night');
  await page.getByRole('radio', { name: /Ring/ }).click();
  await screenshots(page, 'sleep-correct');
  await press(page, 'Save');

  const recorded = duration(lastScore(member).sleep.asleep);
  const ring = lastScore(member, { [date]: { kind: 'adjust', source: 'Ring' } });
  await expect(page.getByTestId('correction')).toContainText('You changed the device');
  expect(await minutesOf(page.getByTestId('time-asleep'))).toBe(ring.sleep.asleep);
  await expect(page.getByTestId('score-changes')).toContainText(
    `${recorded} → ${duration(ring.sleep.asleep)}`,
  );

  await importHealth(page, member.health);
  await page.goto('/sleep');
  await expectDebtAddsUp(page, ring);
  await press(page, 'Undo');
  await expect(page.getByTestId('time-asleep')).toHaveText(recorded);
  await expect(page.getByTestId('correction')).toBeHidden();
});

test('new times trim and extend the night, also offline', async ({ app, page }) => {
  const member = members.ordinary();
  await app.start({ ...member, path: '/sleep' });
  await press(page, 'Correct this night');
  await page.context().setOffline(true);
  await saveTimes(page, '130', '7.45 am');

  await expect(page.getByTestId('bedtime')).toHaveText('01:30');
  await expect(page.getByTestId('wake')).toHaveText('07:45');
  const [bedtime, wake] = ['01:30', '07:45'].map((clock) => Date.parse(`${date}T${clock}Z`));
  await expectDebtAddsUp(page, lastScore(member, { [date]: { kind: 'adjust', bedtime, wake } }));
  await expect(page.getByTestId('stage-unstaged')).toBeVisible();
  await expectStagesAddUp(page);
  await screenshots(page, 'sleep-corrected', { height: 2700 });
});

test('times that cannot be right are refused, and kept', async ({ app, page }) => {
  await app.start({ ...members.nightShift(), path: '/sleep' });
  await press(page, 'Correct this night');
  for (const [bedtime, wake, message] of [
    ['15:00', '06:00', /overlaps the previous night, which ended at 1[56]:/],
    ['12:00', '21:00', /still to come/],
    ['20:00', '15:00', /19h in bed/],
    ['09:00', '09:10', /at least 30 minutes/],
    ['25:00', '15:00', /Enter a time/],
  ]) {
    await saveTimes(page, bedtime, wake);
    await expect(page.getByRole('alert')).toHaveText(message);
  }
  await page.keyboard.press('Escape');
  await press(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Bedtime' })).toHaveValue('25:00');
  await page.keyboard.press('Escape');
  await press(page, 'Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('correction')).toBeHidden();
});

test('an ignored night counts as missing until it is undone', async ({ app, page }) => {
  const member = members.ordinary();
  await app.start({ ...member, path: '/sleep' });
  await press(page, 'Correct this night');
  await press(page, 'Ignore this night');
  await expect(page.getByTestId('no-night')).toContainText('Night ignored');
  await expectDebtAddsUp(page, lastScore(member, { [date]: { kind: 'ignore' } }));
  await screenshots(page, 'sleep-ignored');
  await press(page, 'Undo');
  await expectDebtAddsUp(page, lastScore(member));
});

test('"I was awake" turns a missing night into a full shortfall', async ({ app, page }) => {
  const member = members.missingNights();
  await app.start({ ...member, path: '/sleep' });
  await press(page, 'I was awake');
  await expect(page.getByTestId('time-asleep')).toHaveText('0m');
  await expectDebtAddsUp(page, lastScore(member, { [date]: { kind: 'awake' } }));
  await screenshots(page, 'sleep-awake', { height: 2700 });
  await press(page, 'Undo');
  await expect(page.getByRole('main').getByText('No night recorded')).toBeVisible();
});
