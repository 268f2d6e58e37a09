import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface RealServer {
  url: string;
  stop(): Promise<void>;
}

/** Runs the built `serve` command on a loopback port, and resolves once it prints its address. */
export async function startRealServer(dataFolder: string): Promise<RealServer> {
  const args = ['dist/cli.js', 'serve', '--port', '0', '--data', dataFolder];
  // A bare environment keeps a developer's DATABASE_URL and other settings out of the test.
  const child = spawn(process.execPath, args, { env: {}, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const stop = async () => {
    child.kill();
    await exited;
  };
  for await (const line of createInterface(child.stdout)) {
    const url = /http:\/\/127\.0\.0\.1:\d+/.exec(line)?.[0];
    if (!url) continue;
    child.stdout.resume();
    return { url, stop };
  }
  throw new Error('The server stopped before it printed its address.');
}
