import assert from 'node:assert/strict';
import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { APP_FOLDER, runExpo } from '../build/expo';
import { checkAndroidProject } from './android-project';
import { checkIosProject } from './ios-project';

const release = { appId: 'com.example.check', build: '42' };

const ours = {
  apple: ['backup-exclusion', 'store-billing', 'watch-link', 'expo-widgets'],
  android: ['score-widget', 'store-billing', 'react-native-health-connect'],
};

function checkLinking(cwd: string): void {
  for (const [platform, names] of Object.entries(ours)) {
    const found = runExpo(['resolve', '-p', platform, '--json'], { cwd, command: 'autolinking' });
    const { modules }: { modules: { packageName: string }[] } = JSON.parse(found);
    const linked = modules.map(({ packageName }) => packageName);
    for (const name of names) assert(linked.includes(name), `${name} is not linked on ${platform}`);
  }
}

/** Generates both native projects from a copy of the app's configuration, and reads them. */
export function checkProjects(folder: string): string {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'modules', 'plugins', 'targets']) {
    cpSync(join(APP_FOLDER, name), join(folder, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'), 'junction');
  runExpo(['prebuild', '--no-install'], {
    cwd: folder,
    env: { APP_ID: release.appId, APP_BUILD: release.build },
  });
  checkIosProject(folder, release);
  checkAndroidProject(folder, release);
  checkLinking(folder);
  return 'targets, entitlements, permissions and linked modules are as intended';
}
