// Takes the README's pictures of the sample member into docs/screenshots. Build the app first.
import { mkdir } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import { startStandIn } from '@recovery/api/stand-in';
import sharp, { type Sharp } from 'sharp';
import { App } from '../e2e/support/app';
import { chromiumLaunchOptions } from '../e2e/support/chromium';

const folder = 'docs/screenshots';
const moment = { now: '2026-12-17T16:40:00Z', zone: 'Europe/London' };
const phone = { width: 390, height: 900 };
const desktop = { width: 1280, height: 676 };
const scale = 1.5;
const gap = 24;
/** Each screen, and the test ID of the last part of it to appear. */
const today = ['/', 'target-advice'] as const;
const strip = [
  today,
  ['/score/recovery', 'recovery-total'],
  ['/sleep', 'night-curve'],
  ['/reserve', 'reserve-ahead'],
] as const;

async function photograph(page: Page, [path, lastPart]: (typeof strip)[number]) {
  await page.goto(path);
  await page.getByTestId(lastPart).filter({ hasText: /\S/ }).waitFor();
  await page.waitForLoadState('networkidle');
  return page.screenshot();
}

const save = (picture: Sharp, name: string) =>
  picture.png({ palette: true, effort: 10, dither: 0 }).toFile(`${folder}/${name}.png`);

const server = await startStandIn({ webDirectory: 'dist/web' });
const browser = await chromium.launch(chromiumLaunchOptions());
try {
  const context = await browser.newContext({
    baseURL: server.url,
    viewport: phone,
    deviceScaleFactor: scale,
    colorScheme: 'dark',
    locale: 'en-GB',
    serviceWorkers: 'block',
  });
  const page = await context.newPage();
  await new App(page, server).start({ health: 'sample', ...moment });
  await page.mouse.move(0, 0);
  await mkdir(folder, { recursive: true });

  const screens: Buffer[] = [];
  for (const screen of strip) screens.push(await photograph(page, screen));
  const join = { across: screens.length, shim: gap, background: '#2A2A31' };
  await save(sharp(screens, { join }), 'phone');

  await page.setViewportSize(desktop);
  await page.emulateMedia({ colorScheme: 'light' });
  await save(sharp(await photograph(page, today)), 'desktop');
} finally {
  await browser.close();
  await server.stop();
}
