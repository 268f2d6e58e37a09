import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { extname, join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { APP_FOLDER } from '../build/expo';

registerDynamicLanguage({ kotlin, swift });

const languages: Record<string, string> = { '.kt': 'kotlin', '.swift': 'swift' };

/** The parser makes up a missing token, such as a closing brace, as a node with no text. */
function faultsUnder(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(faultsUnder);
}

/** The lines, counted from 1, on which the source cannot be parsed. */
export function faultyLines(language: string, source: string): number[] {
  return faultsUnder(parse(language, source).root()).map((node) => node.range().start.line + 1);
}

export function checkSyntax(): string {
  const files = ['modules', 'targets']
    .map((name) => join(APP_FOLDER, name))
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((file) => join(folder, file)),
    )
    .flatMap((path) => {
      const language = languages[extname(path)];
      return language && !path.includes('/android/build/') ? [{ path, language }] : [];
    });
  const faults = files.flatMap(({ path, language }) =>
    faultyLines(language, readFileSync(path, 'utf8')).map((line) => `${path}:${line}`),
  );
  assert.deepEqual(faults, [], `Syntax errors at:\n${faults.join('\n')}`);
  return `${files.length} Swift and Kotlin files parse`;
}
