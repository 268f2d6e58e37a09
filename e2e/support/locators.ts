import type { Locator, Page } from '@playwright/test';

export const heading = (page: Page, name: string) =>
  page.getByRole('heading', { name, exact: true });

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

export const card = (page: Page, name: string) => page.getByRole('group', { name, exact: true });

export const field = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', { name, exact: true });
