import { resolve } from 'node:path';
import { runExpo } from './expo';
import { precompress } from './precompress';

export async function buildWeb(): Promise<void> {
  runExpo(['export', '-p', 'web', '--output-dir', resolve('dist/web')]);
  await precompress('dist/web');
}
