import type { Page } from '@playwright/test';

/**
 * From the first statement that starts with `statement`, SQLite hears nothing more from this page,
 * so reloading it is a kill at exactly that point. `frozen` settles when the point is reached.
 */
export async function freezeAt(page: Page, statement: string, { atLaunch = false } = {}) {
  const script = (start) => {
    const post = Worker.prototype.postMessage;
    let sqlite;
    Worker.prototype.postMessage = function (message, ...rest) {
      if (!sqlite && !sessionStorage.frozen && message?.data?.source?.startsWith(start)) {
        sqlite = this;
        sessionStorage.frozen = 'yes';
      }
      if (this !== sqlite) post.call(this, message, ...rest);
    };
  };
  await page.evaluate(() => sessionStorage.removeItem('frozen'));
  await (atLaunch ? page.addInitScript(script, statement) : page.evaluate(script, statement));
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
