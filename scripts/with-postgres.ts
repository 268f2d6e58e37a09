// Runs a command with TEST_DATABASE_URL set to a throwaway Postgres.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from './postgres';

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Usage: tsx scripts/with-postgres.ts COMMAND…');

const postgres = await startPostgres();
try {
  const env = { ...process.env, TEST_DATABASE_URL: postgres.url };
  const child = spawn(command, args, { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  process.exitCode = (await once(child, 'exit'))[0] ?? 1;
} finally {
  postgres.stop();
}
