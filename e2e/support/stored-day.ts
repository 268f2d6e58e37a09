import { expect } from '@playwright/test';
import { sampleHealthFile } from '@recovery/imports/sample';
import { fileOf } from './import-health';

export const zone = 'Europe/London';
export const now = Date.parse('2026-12-16T19:10:00Z');
const healthOf = (days, seed = 1) => sampleHealthFile({ now, days, zone, seed });
export const fileWith = (days, seed?) =>
  fileOf('health.json', JSON.stringify(healthOf(days, seed)));
export const member = { health: healthOf(20), now, zone };

export const cards = (page) => page.getByTestId(/^(recovery|strain|sleep|reserve|stress)-card$/);

/** A finished day's figures after a fresh load, which the running clock cannot move. */
export async function storedDay(page) {
  await page.goto('/?date=2026-12-14');
  await expect(cards(page)).toHaveCount(5);
  return cards(page).allInnerTexts();
}
