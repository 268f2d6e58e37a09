import { expect, type Page } from '@playwright/test';

/** A health file's content, the path of a health file or an export, or 'sample'. */
export type Health = object | string;

export async function importHealth(page: Page, health: Health) {
  if (health !== 'sample') throw new Error('The app has no import screen yet.');
  await page.goto('/settings');
  const sample = page.getByRole('switch', { name: 'Sample data' });
  await sample.click();
  await expect(sample).toBeChecked();
  await expect(sample).toBeEnabled();
}
