// Builds the named parts (default: all) into dist/, skipping those whose source is unchanged.
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { buildCommand } from './build/command';
import { fingerprint } from './build/fingerprint';
import { buildWeb } from './build/web';

const everyPart = ['packages', 'scripts/build', 'pnpm-lock.yaml'];
const parts = [
  {
    name: 'command',
    sources: ['apps/cli', 'apps/api'],
    output: 'dist/cli.js',
    build: buildCommand,
  },
  { name: 'web', sources: ['apps/mobile'], output: 'dist/web/index.html', build: buildWeb },
];

const asked = process.argv.slice(2);
mkdirSync('dist', { recursive: true });
for (const { name, sources, output, build } of parts) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const stamp = `dist/.${name}-source`;
  const source = fingerprint([...sources, ...everyPart]);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === source) continue;
  console.log(`Building the ${name} part…`);
  rmSync(stamp, { force: true });
  await build();
  writeFileSync(stamp, source);
}
