import type { Page } from '@playwright/test';

/** A health file's content, the path of a health file or an export, or 'sample'. */
export type Health = object | string;

export async function importHealth(_page: Page, _health: Health) {
  throw new Error('The app has no import screen yet.');
}
