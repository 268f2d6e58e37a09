import { spawn } from 'node:child_process';
import { once } from 'node:events';

/**
 * Runs `node ...args` on a free port until it prints its address, or rejects with what it printed.
 * Gives its `url`, its `output()` so far, and `stop(signal)`, which resolves to the exit code.
 */
export async function spawnServer(
  args: string[],
  settings: Record<string, string | undefined> = {},
) {
  const env = { PATH: process.env.PATH, PORT: '0', ...settings };
  const child = spawn(process.execPath, args, { env: env as NodeJS.ProcessEnv });
  const closed = once(child, 'close');
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      const [address] = /http:\S+(?=\n)/.exec((output += text)) ?? [];
      if (address) resolve(address);
    });
    closed.then(([code]) => reject(new Error(`Exit code ${code}: ${output}`)), reject);
  });
  return {
    url,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await closed)[0];
    },
  };
}
