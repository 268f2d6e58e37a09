import { readSettings, startServer } from '../src';
import { scratchDatabase } from './database';

/**
 * The real server in this process, on a free port and a database of its own.
 * Gives its `url`, `db` and `settings`, which a test may assign to, and `stop`.
 */
export async function startTestServer(env = {}, webDirectory = undefined) {
  const database = await scratchDatabase();
  const settings = readSettings({
    PORT: '0',
    RATE_LIMIT_PER_MINUTE: '100000',
    ...database.env,
    ...env,
  });
  const { url, db, close } = await startServer(settings, webDirectory).catch(async (error) => {
    await database.drop();
    throw error;
  });
  return { url, db, settings, stop: () => close().then(database.drop) };
}
