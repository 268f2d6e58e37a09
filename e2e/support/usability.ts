import { expect, type Locator, type Page } from '@playwright/test';

const SMALL_PHONE = { width: 360, height: 740 };
/** The same phone at 200% zoom. */
const ZOOMED = { width: 180, height: 740 };
const CONTROLS = [
  ...['button', 'tab', 'radio', 'switch', 'slider', 'link'].map((role) => `[role=${role}]`),
  'button, input, textarea, a[href]',
].join();

/** The topmost dialog, or else the whole page. */
const frontOf = (page: Page) => page.locator('body, [role=dialog]').last();

const controlsOf = (page: Page) =>
  frontOf(page)
    .locator(`:is(${CONTROLS}):not([aria-disabled=true], :disabled, [aria-hidden=true] *)`)
    .filter({ visible: true });

function smallTargets(controls: Locator) {
  return controls.evaluateAll((all) =>
    all.flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      const name = control.ariaLabel ?? control.textContent;
      return Math.round(Math.min(width, height)) < 44 ? `${name}: ${width} by ${height}` : [];
    }),
  );
}

/** Runs in the page. Finds words that are broken, leave their card or lie on other words. */
function spoiltText(root: Element): string[] {
  const lines: { text: string; parent: Element; box: DOMRect; frames: Element[] }[] = [];
  const broken: string[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const parent = node.parentElement!;
    const shown = parent.checkVisibility({ opacityProperty: true, visibilityProperty: true });
    if (!shown || parent.closest('[role=main][aria-hidden=true], [aria-hidden=true] [role=main]'))
      continue;
    const frames: Element[] = [];
    for (let frame: Element | null = parent; frame; frame = frame.parentElement) {
      const { overflowX, backgroundColor } = getComputedStyle(frame);
      if (overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)') frames.push(frame);
    }
    // By word, as a space may hang over the end of a line.
    for (const { 0: text, index } of node.textContent!.matchAll(/\S+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const boxes = [...range.getClientRects()];
      if (boxes.length > 1 && /^[a-z]+$/i.test(text)) broken.push(`broken: "${text}"`);
      for (const box of boxes) lines.push({ text, parent, box, frames });
    }
  }
  const scrollerOf = ({ frames }: (typeof lines)[number]) =>
    frames.find((frame) => getComputedStyle(frame).overflowY === 'auto');
  const overlap = (a: DOMRect, b: DOMRect) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 2 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > Math.min(a.height, b.height) / 2;

  const misplaced = lines.flatMap((line, index) => {
    const { text, box, frames } = line;
    const edges = frames.map((frame) => frame.getBoundingClientRect());
    if (edges.some(({ left, right }) => box.left < left - 1 || box.right > right + 1))
      return `cut: "${text}" in "${line.parent.textContent}"`;
    const other = lines
      .slice(index + 1)
      .find((next) => overlap(box, next.box) && scrollerOf(next) === scrollerOf(line));
    return other ? `overlap: "${text}" and "${other.text}"` : [];
  });
  return [...broken, ...misplaced];
}

/** No text is cut or overprinted on a small phone at 200% zoom. */
export async function expectFitsLargeText(page: Page, name: string) {
  const before = page.viewportSize()!;
  const folder = process.env.SCREENSHOTS;
  await page.setViewportSize({ ...ZOOMED, ...(folder && { height: 2000 }) });
  await expect.soft
    .poll(() => frontOf(page).evaluate(spoiltText), { message: `${name} at 200%`, timeout: 5000 })
    .toEqual([]);
  if (folder) await page.screenshot({ path: `${folder}/${name}-large.png` });
  await page.setViewportSize(before);
}

/** Tabs through the screen, and gives each control that was passed over or showed no focus. */
async function missedByKeyboard(page: Page) {
  const controls = await controlsOf(page).elementHandles();
  const reached = await page.evaluateHandle(() => {
    const seen = new Set<EventTarget>();
    addEventListener('keyup', ({ target }) => {
      const { outlineStyle, outlineWidth } = getComputedStyle(target as Element);
      const hasCaret = (target as Element).matches('input, textarea');
      if (hasCaret || (outlineStyle !== 'none' && outlineWidth !== '0px')) seen.add(target!);
    });
    return seen;
  });
  const otherStops = 4;
  for (let press = 0; press < controls.length + otherStops; press++)
    await page.keyboard.press('Tab');
  return reached.evaluate(
    (seen, all) =>
      all
        .filter((control) => !seen.has(control))
        .map((control) => (control as Element).ariaLabel ?? control.textContent),
    controls,
  );
}

/** 44-point targets, keyboard reach with visible focus, and text at 200%, on the current screen. */
export async function expectUsable(page: Page, name: string) {
  await page.setViewportSize(SMALL_PHONE);
  await expect.soft
    .poll(() => smallTargets(controlsOf(page)), { message: `${name}: targets`, timeout: 5000 })
    .toEqual([]);
  expect.soft(await missedByKeyboard(page), `${name}: keyboard`).toEqual([]);
  await expectFitsLargeText(page, name);
}
