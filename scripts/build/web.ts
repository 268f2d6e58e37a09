import { resolve } from 'node:path';
import { runExpo } from './expo';
import { precompress } from './precompress';
import { buildServiceWorker } from './service-worker';

export async function buildWeb(): Promise<void> {
  runExpo(['export', '-p', 'web', '--output-dir', resolve('dist/web')]);
  await buildServiceWorker('dist/web');
  await precompress('dist/web');
}
