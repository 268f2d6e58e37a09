import type { Page } from '@playwright/test';

/**
 * Waits for statements that start with each of `steps` in turn. From the last, SQLite hears nothing
 * more from this page, so a reload is a kill at exactly that point. `frozen` settles there.
 */
export async function freezeAt(page: Page, steps: string[], { atLaunch = false } = {}) {
  const script = (awaited) => {
    const post = Worker.prototype.postMessage;
    let sqlite;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (awaited[0] && message?.data?.source?.startsWith(awaited[0])) awaited.shift();
      if (awaited.length === 0 && !sessionStorage.frozen) {
        sqlite = this;
        sessionStorage.frozen = 'yes';
      }
      if (this !== sqlite) post.call(this, message, ...rest);
    };
  };
  await page.evaluate(() => sessionStorage.removeItem('frozen'));
  await (atLaunch ? page.addInitScript(script, steps) : page.evaluate(script, steps));
  return { frozen: () => page.waitForFunction(() => sessionStorage.frozen) };
}

/** At the next launch only, statements that contain `words` fail. */
export async function failAtNextLaunch(page: Page, words: string) {
  await page.addInitScript((wanted) => {
    if (sessionStorage.failed) return;
    sessionStorage.failed = 'yes';
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (message?.data?.source?.includes(wanted)) message.data.source = 'select * from broken';
      post.call(this, message, ...rest);
    };
  }, words);
}
