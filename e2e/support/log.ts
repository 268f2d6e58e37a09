import type { Locator, Page } from '@playwright/test';
import { button, field } from './locators';

export async function fill(within: Page | Locator, values: Record<string, string>) {
  for (const [name, text] of Object.entries(values)) await field(within, name).fill(text);
}

export const openPage = (page: Page, name: 'Meals' | 'Journal' | 'Blood results') =>
  page.getByRole('radio', { name }).click();

export async function typeBarcode(page: Page, code: string) {
  await button(page, 'Scan a barcode').click();
  await field(page, 'Or type the barcode').fill(code);
  await button(page, 'Look up').click();
}

export async function confirmDeletion(page: Page, label: string) {
  await button(page, label).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
}
