import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { startServer } from '@recovery/api';
import { commandSettings, type ServerOptions } from './command-settings';

/** This file runs from dist/chunks. */
const webDirectory = fileURLToPath(new URL('../web', import.meta.url));

export async function serve(options: ServerOptions): Promise<void> {
  const settings = commandSettings(options);
  const hasWebApp = existsSync(webDirectory);
  const server = await startServer(settings, hasWebApp ? webDirectory : undefined);

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM'])
    process.on(signal, () => (stopping ??= server.close()));

  console.log(`Recovery Tracker is running at ${server.url}`);
  console.log(`Accounts are kept in ${settings.DATABASE_URL ? 'Postgres' : settings.DATA_DIR}`);
  if (!hasWebApp) console.log('The web app is not built, so only the API is served.');
}
