import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { readSettings, startServer } from '@recovery/api';

/** This file runs from dist/chunks. */
const webDirectory = fileURLToPath(new URL('../web', import.meta.url));

export async function serve(options: { port?: string; data?: string }): Promise<void> {
  const { port = process.env.PORT, data = process.env.DATA_DIR } = options;
  const settings = readSettings({ ...process.env, PORT: port, DATA_DIR: data });
  if (options.data && settings.DATABASE_URL) {
    throw new Error('--data names an embedded database, but DATABASE_URL is set. Use only one.');
  }
  const hasWebApp = existsSync(webDirectory);
  const server = await startServer(settings, hasWebApp ? webDirectory : undefined);

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= server.close()));

  console.log(`Recovery Tracker is running at ${server.url}`);
  console.log(`Accounts are kept in ${settings.DATABASE_URL ? 'Postgres' : settings.DATA_DIR}`);
  if (!hasWebApp) console.log('The web app is not built, so only the API is served.');
}
