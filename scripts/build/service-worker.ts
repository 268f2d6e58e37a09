import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join, sep } from 'node:path';
import { build } from 'esbuild';

/** Writes sw.js, which lists every file of the exported web app with a hash of its content. */
export async function buildServiceWorker(directory: string): Promise<void> {
  const files = readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => statSync(join(directory, name)).isFile())
    .sort()
    .map((name) => ({
      url: `/${name.replaceAll(sep, '/')}`,
      revision: createHash('sha256')
        .update(readFileSync(join(directory, name)))
        .digest('base64url'),
    }));
  await build({
    entryPoints: ['apps/mobile/service-worker/worker.ts'],
    outfile: join(directory, 'sw.js'),
    bundle: true,
    minify: true,
    define: { BUILT_FILES: JSON.stringify(files) },
  });
}
