// Checks the phone builds as far as can be done without Xcode or the Android SDK.
// Runs the named steps (default: all) and writes only to a temporary folder.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkBundles } from './native/bundles';
import { checkProjects } from './native/projects';
import { checkSyntax } from './native/syntax';

const steps = { syntax: checkSyntax, projects: checkProjects, bundles: checkBundles };

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !(name in steps));
if (unknown) throw new Error(`No step "${unknown}". Try ${Object.keys(steps).join(', ')}.`);

const folder = mkdtempSync(join(tmpdir(), 'recovery-native-'));
try {
  for (const [name, check] of Object.entries(steps)) {
    if (asked.length > 0 && !asked.includes(name)) continue;
    console.log(`${name}: ${check(join(folder, name))}`);
  }
} finally {
  rmSync(folder, { recursive: true, force: true });
}
