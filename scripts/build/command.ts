import { cpSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

/** These load WebAssembly or native code from their own folders, so they are installed beside us. */
const installed = ['@electric-sql/pglite', 'fs-native-extensions'];
/** Nest and pg ask for these only in modes that we do not use. */
const unused = [
  '@nestjs/microservices',
  '@nestjs/websockets',
  'class-transformer',
  'class-validator',
  'pg-native',
];

export async function buildCommand(): Promise<void> {
  for (const stale of ['dist/chunks', 'dist/migrations'])
    rmSync(stale, { recursive: true, force: true });
  cpSync('apps/api/src/migrations', 'dist/migrations', { recursive: true });
  await build({
    entryPoints: { cli: 'apps/cli/src/main.ts' },
    outdir: 'dist',
    chunkNames: 'chunks/[name]-[hash]',
    bundle: true,
    // Each subcommand loads on demand, so `score` never pays for the server.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: [...installed, ...unused],
    banner: {
      js: "import { createRequire as __createRequire } from 'node:module'; const require = __createRequire(import.meta.url);",
    },
  });
}
