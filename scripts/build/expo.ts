import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { resolve } from 'node:path';

export const APP_FOLDER = resolve('apps/mobile');

// Nothing is signed here, but the watch's plugin warns unless it is given a team.
const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', APPLE_TEAM_ID: 'UNSIGNED00' };

/** Runs one of Expo's commands offline, and returns what it printed. */
export function runExpo(
  args: string[],
  { cwd = APP_FOLDER, command = 'cli', env = {} } = {},
): string {
  const script = createRequire(resolve(APP_FOLDER, 'package.json')).resolve(`expo/bin/${command}`);
  return execFileSync(process.execPath, [script, ...args], {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, ...QUIET, ...env },
  });
}
