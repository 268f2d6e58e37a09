import { build } from 'esbuild';

export async function buildCommand(): Promise<void> {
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
    external: ['@electric-sql/pglite'],
    banner: {
      js: "import { createRequire as __createRequire } from 'node:module'; const require = __createRequire(import.meta.url);",
    },
  });
}
