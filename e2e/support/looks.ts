import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const themes = ['dark', 'light'] as const;
const windows = [
  { width: 360, height: 740 },
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];
/** Longer than the slowest entrance animation, which would otherwise be caught half faded. */
const settleMs = 500;

async function inEachTheme(page: Page, visit: (theme: string) => Promise<void>) {
  for (const colorScheme of themes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(settleMs);
    await visit(colorScheme);
  }
  await page.emulateMedia({ colorScheme: 'dark' });
}

/** Fails on any serious or critical axe violation on the current screen, in either theme. */
export async function expectAccessible(page: Page) {
  await inEachTheme(page, async (theme) => {
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
      );
    expect(serious, `axe violations in the ${theme} theme`).toEqual([]);
  });
}

/**
 * Saves `<name>-<width>-<theme>.png` for each window and theme in the SCREENSHOTS folder, and does
 * nothing without that setting. Screens scroll inside the window, so pass a `height` to see more.
 */
export async function screenshots(page: Page, name: string, { height }: { height?: number } = {}) {
  const folder = process.env.SCREENSHOTS;
  const before = page.viewportSize();
  if (!folder || !before) return;
  for (const size of windows) {
    await page.setViewportSize({ ...size, height: height ?? size.height });
    await inEachTheme(page, async (theme) => {
      await page.screenshot({ path: join(folder, `${name}-${size.width}-${theme}.png`) });
    });
  }
  await page.setViewportSize(before);
}
