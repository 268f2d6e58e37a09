import { expect, type Page } from '@playwright/test';
import { button, heading } from './locators';

export async function enterBirthYear(page: Page, year: number | string = 1990) {
  await page.getByLabel('Year of birth').fill(String(year));
  await button(page, 'Continue').click();
}

export async function submitCredentials(
  page: Page,
  action: 'Create account' | 'Sign in',
  { email = 'member@example.com', password = 'correct horse' } = {},
) {
  if (action === 'Sign in') await page.getByRole('radio', { name: 'I have an account' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await button(page, action).click();
}

/** From Welcome to the paywall, as a new member. */
export async function join(page: Page, { email = 'member@example.com', sample = false } = {}) {
  await enterBirthYear(page);
  await submitCredentials(page, 'Create account', { email });
  await button(page, sample ? 'Try sample data' : 'Not now').click();
  await expect(heading(page, 'Choose your plan')).toBeVisible();
}

export const startTrial = (page: Page) => button(page, 'Start 7-day free trial').click();

export async function signOut(page: Page) {
  await button(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expectWelcome(page);
}

export const expectWelcome = (page: Page) => expect(page.getByLabel('Year of birth')).toBeVisible();
