import { button } from './support/locators';
import { screenshots } from './support/looks';
import { members } from './support/members';
import { expect, test } from './support/test';

const toNumber = (text) => Number(text.replace('−', '-').match(/[-+]?\d+/)[0]);
const numbers = async (locator) => (await locator.allTextContents()).map(toNumber);
const number = async (locator) => toNumber(await locator.textContent());
const total = (list) => list.reduce((sum, value) => sum + value, 0);

/** The opening level plus each row is that row's level, and the last is the big figure. */
async function expectReconciled(page) {
  const figure = await number(page.getByTestId('reserve-figure'));
  const level = (line) => page.getByTestId(line).getByTestId('line-level');
  const open = await number(level('statement-open'));
  const deltas = await numbers(page.getByTestId('statement-row').getByTestId('line-delta'));
  let running = open;
  expect(await numbers(level('statement-row'))).toEqual(deltas.map((delta) => (running += delta)));
  expect([running, await number(level('statement-close'))]).toEqual([figure, figure]);
  expect(open + total(await numbers(page.getByTestId('statement-total')))).toBe(figure);
  await expect(page.getByTestId('reserve-curve').getByRole('img').first()).toHaveAccessibleName(
    new RegExp(`opened at ${open},.*(is now|closed at) ${figure}\\.`),
  );
}

for (const name of [
  'ordinary',
  'phoneOnly',
  'twoDevices',
  'nightShift',
  'travel',
  'missingNights',
  'firstDay',
]) {
  test(`the reserve reconciles for the member: ${name}`, async ({ app, page }) => {
    await app.start({ ...members[name](), path: '/reserve' });
    await expect(page.getByTestId('reserve-ahead')).toBeVisible();
    await expectReconciled(page);
    await screenshots(page, `reserve-${name}`, { height: 2300 });
    if (name === 'firstDay') {
      await expect(page.getByTestId('statement-open')).toContainText('Restarted');
      return;
    }
    const opened = await number(page.getByTestId('statement-open').getByTestId('line-level'));
    await button(page, 'Previous day').click();
    await expect(page.getByText('Closed at')).toBeVisible();
    await expectReconciled(page);
    expect(await number(page.getByTestId('reserve-figure'))).toBe(opened);
  });
}

test('a run of small drains opens, and its rows lead to their hour', async ({ app, page }) => {
  await app.start({ ...members.ordinary(), path: '/reserve' });
  const run = button(page, /^Ordinary hours/).first();
  await run.click();
  const details = page.getByTestId('statement-detail');
  expect(total(await numbers(details.getByTestId('line-delta')))).toBe(
    await number(run.getByTestId('line-delta')),
  );

  const hour = details.filter({ hasText: /Heart rate (\d+ (above|below)|at) your usual/ }).last();
  const [, clock, stress] = (await hour.textContent()).match(/(\d\d:\d\d)–.*stress (\d+)/);
  await hour.click();
  await expect(page.getByText(`${clock} · stress ${stress}`)).toBeVisible();
  await page.goBack();
  await button(page, /^Sleep \d/).click();
  await expect(page.getByRole('heading', { name: 'Sleep', level: 1 })).toBeVisible();
});

test('hours without heart rate are marked as estimated', async ({ app, page }) => {
  await app.start({ ...members.phoneOnly(), path: '/reserve' });
  await expect(button(page, /^Ordinary hours/)).toContainText('Estimated');
});

test('the curve scrubs by pointer and keyboard', async ({ app, page }) => {
  await app.start({ ...members.ordinary(), path: '/reserve' });
  const readout = page.getByTestId('reserve-readout');
  const slider = page.getByRole('slider', { name: 'Time of day' });
  const { width } = await slider.boundingBox();
  await slider.hover({ position: { x: width / 8, y: 50 } });
  await expect(readout).toContainText(/^0[23]:\d\d · \d+Asleep · usually \d+/);

  await slider.press('Home');
  const open = await number(page.getByTestId('statement-open').getByTestId('line-level'));
  await expect(readout).toContainText(`00:00 · ${open}`);
  await slider.press('ArrowRight');
  await expect(slider).toHaveAttribute('aria-valuetext', /^00:15/);
});

for (const [name, hours] of [
  ['clocksForward', 23],
  ['clocksBack', 25],
]) {
  test(`a day of ${hours} hours is drawn at its length`, async ({ app, page }) => {
    await app.start({ ...members[name](), path: '/reserve' });
    const slider = page.getByRole('slider', { name: 'Time of day' });
    await expect(slider).toHaveAttribute('aria-valuemax', String(hours * 60));
    await expect(page.getByText(`this day has ${hours}h`)).toBeVisible();
    await expectReconciled(page);
    await slider.press('End');
    await expect(slider).toHaveAttribute('aria-valuetext', /^24:00/);
    await screenshots(page, `reserve-${name}`);
  });
}

test('seven days show each close carried into the next, and gaps', async ({ app, page }) => {
  await app.start({ ...members.missingNights(), path: '/reserve' });
  await page.getByRole('radio', { name: 'Seven days' }).click();
  const rows = page.getByTestId('week-row');
  await expect(rows).toHaveCount(7);
  await expect(rows.filter({ hasText: 'Restarted at 50' })).not.toHaveCount(0);
  const [yesterday, today] = (await rows.allInnerTexts()).slice(-2);
  expect(today).toContain(`Carried in ${yesterday.match(/(\d+)\D*$/)[1]} `);
  await screenshots(page, 'reserve-week', { height: 1400 });

  await rows.nth(5).click();
  await expect(page.getByText('Closed at')).toBeVisible();
});

test('a previewed workout is what scoring gives once it is recorded', async ({ app, page }) => {
  const member = members.ordinary();
  await app.start({ ...member, path: '/reserve' });
  await page.getByRole('radio', { name: 'Z3' }).click();
  await button(page, 'Five minutes more').click();
  await expect(page.getByTestId('plan-length')).toHaveText('50m');
  const [bedtime] = (await page.getByTestId('reserve-ahead').textContent()).match(/\d\d:\d\d/);
  const reserve = await number(page.getByTestId('preview-reserve'));
  const strain = await number(page.getByTestId('preview-strain'));
  expect(reserve).toBeLessThan(await number(page.getByTestId('reserve-ahead')));

  await page.getByRole('radio', { name: 'A nap' }).click();
  await expect(page.getByTestId('plan-length')).toHaveText('20m');
  expect(await number(page.getByTestId('preview-reserve'))).toBeGreaterThan(reserve);

  const [run] = member.health.workouts;
  const workout = {
    ...run,
    start: '2026-12-16T19:31:00Z',
    end: '2026-12-16T20:21:00Z',
    zoneMinutes: [0, 0, 50, 0, 0],
  };
  await app.start({
    ...member,
    health: { ...member.health, workouts: [...member.health.workouts, workout] },
    now: `2026-12-16T${bedtime}:00Z`,
  });
  await expect(page.getByTestId('reserve-level')).toContainText(`${reserve} of 100`);
  await expect(page.getByRole('img', { name: `Strain ${strain} of 100` })).toBeVisible();
});

test('"How it\'s scored" works through the day\'s own numbers', async ({ app, page }) => {
  await app.start({ ...members.ordinary(), path: '/reserve' });
  await button(page, "How it's scored").click();
  await expect(
    page.getByText(/^A load of \d+ against \d+ on (your average|a standard) day/),
  ).toBeVisible();
});

test('without data the screen says how to get some', async ({ app, page }) => {
  await app.start({ path: '/reserve' });
  await expect(page.getByRole('heading', { name: 'Reserve', level: 1 })).toBeVisible();
  await expect(button(page, /export|Grant access/).first()).toBeVisible();
  await expect(page.getByTestId('reserve-figure')).toHaveCount(0);
});

test('Reserve and Sleep name the same usual bedtime', async ({ app, page }) => {
  await app.start({ ...members.ordinary(), path: '/reserve' });
  const [bedtime] = (await page.getByTestId('reserve-ahead').textContent()).match(/\d\d:\d\d/);
  await page.goto('/sleep');
  await expect(page.getByText(`Your usual window is ${bedtime} to`)).toBeVisible();
});

test('the statement ends at the time that was scored, not at the clock', async ({ app, page }) => {
  await app.start({ ...members.ordinary(), path: '/reserve' });
  const [close, readout] = ['statement-close', 'reserve-readout'].map((id) => page.getByTestId(id));
  await expect(close).toContainText(/So far19:3[01]/);
  await app.setNow('2026-12-16T19:42:00Z');
  await page.clock.runFor(2500);
  await expect(close).toContainText(/So far19:3[01]/);
  await app.foreground();
  await expect(close).toContainText('So far19:42');
  await expect(readout).toContainText('19:42');
});

test('before the night is in, nothing is projected', async ({ app, page }) => {
  const path = '/reserve?date=2026-12-16';
  await app.start({ ...members.ordinary(), now: '2026-12-16T02:00:00Z', path });
  await expect(page.getByText('The night is not in yet')).toBeVisible();
  await expectReconciled(page);
  await expect(page.getByText('The rest of today')).toHaveCount(0);
});

test('a flight is named in its row, and the usual is a whole number', async ({ app, page }) => {
  await app.start({ ...members.travel(), path: '/reserve?date=2026-12-23' });
  await expect(
    page.getByTestId('statement-row').filter({ hasText: 'clock went back 5h' }),
  ).toHaveCount(1);
  await expect(
    page.getByText(/^\d+ (above|below) your usual \d+ at the end of a day$/),
  ).toBeVisible();
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('a finger drags the cursor along the curve, and its reading stays', async ({
    app,
    page,
  }) => {
    await app.start({ ...members.ordinary(), path: '/reserve' });
    await expect(page.getByTestId('reserve-ahead')).toBeVisible();
    const { x, y, width } = await page.getByRole('slider').boundingBox();
    const atHour = (hour) => [{ x: x + (width * hour) / 24, y: y + 50 }];
    const devtools = await page.context().newCDPSession(page);
    const touch = (type, touchPoints) =>
      devtools.send('Input.dispatchTouchEvent', { type, touchPoints });
    await touch('touchStart', atHour(12));
    for (const hour of [9, 6, 3.5]) await touch('touchMove', atHour(hour));
    await touch('touchEnd', []);
    await expect(page.getByTestId('reserve-readout')).toContainText(/^03:\d\d · \d+Asleep/);
  });
});
