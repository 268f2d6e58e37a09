import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

const notSource = /^(node_modules|dist|ios|android|test|\..*)$|\.test\.tsx?$/;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !notSource.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

/** A hash of the source under these paths and of the settings that Expo bakes into a bundle. */
export function fingerprint(paths: string[]): string {
  const hash = createHash('sha256');
  for (const file of paths.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  const settings = Object.entries(process.env).filter(([name]) => /^(EXPO_PUBLIC|APP)_/.test(name));
  return hash.update(JSON.stringify(settings.sort())).digest('hex');
}
