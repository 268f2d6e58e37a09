import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { precompress } from './precompress';

export async function buildWeb(): Promise<void> {
  const expo = createRequire(resolve('apps/mobile/package.json')).resolve('expo/bin/cli');
  execFileSync(
    process.execPath,
    [expo, 'export', '-p', 'web', '--output-dir', resolve('dist/web')],
    {
      cwd: 'apps/mobile',
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
    },
  );
  await precompress('dist/web');
}
