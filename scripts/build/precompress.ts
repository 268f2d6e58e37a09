import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const compressible = /\.(js|css|html|json|wasm|ttf|svg)$/;

/** Higher qualities take several times as long for a few per cent. */
const brotli = { params: { [constants.BROTLI_PARAM_QUALITY]: 6 } };

/** Writes .gz and .br twins, which the server sends as they are. */
export async function precompress(directory: string): Promise<void> {
  const names = await readdir(directory, { recursive: true });
  await Promise.all(
    names
      .filter((name) => compressible.test(name))
      .map(async (name) => {
        const file = join(directory, name);
        const content = await readFile(file);
        await writeFile(`${file}.gz`, await promisify(gzip)(content));
        await writeFile(`${file}.br`, await promisify(brotliCompress)(content, brotli));
      }),
  );
}
