import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, it, onTestFinished } from 'vitest';
import { packRecords, scoreDays } from '..';
import { examples, toTwoDecimals } from '../../test/examples';

/** The platforms for which the Hermes package has a VM. */
const hermesBinary = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
}[`${process.platform}-${process.arch}`];

function scoreOnHermes(cases) {
  const entry = fileURLToPath(new URL('../../test/hermes-entry.ts', import.meta.url));
  const bundle = buildSync({ entryPoints: [entry], bundle: true, write: false, target: 'es2019' });
  // This VM is older than a phone's, and has neither classes nor block scoping.
  const { code } = transformSync(bundle.outputFiles[0].text, {
    configFile: false,
    plugins: ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'],
  });
  const folder = mkdtempSync(join(tmpdir(), 'hermes-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const script = join(folder, 'score.js');
  writeFileSync(script, `var CASES = JSON.parse(${JSON.stringify(JSON.stringify(cases))});${code}`);
  const hermes = createRequire(import.meta.url).resolve(`hermes-engine-cli/${hermesBinary}`);
  const lines = execFileSync(hermes, ['-w', script], { encoding: 'utf8' }).trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

describe('the worked examples', () => {
  it.each(examples)('$name: $about', ({ records, member, now, lastDay }) => {
    const { scores } = scoreDays({ packs: packRecords(records), member, now });
    expect(toTwoDecimals(scores.findLast((day) => day.hasRecords))).toMatchObject(lastDay);
  });

  it.runIf(hermesBinary)('give the same days on the Hermes VM', () => {
    expect(toTwoDecimals(scoreOnHermes(examples))).toMatchObject(
      examples.map(({ lastDay }) => lastDay),
    );
  });
});
