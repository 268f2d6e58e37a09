import { Asset } from 'expo-asset';

/** Points the decoder at our own copy of its WebAssembly, which it otherwise takes from a CDN. */
export async function prepareScanner(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro bundles assets by require.
  const { uri } = Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm'));
  await prepareZXingModule({ overrides: { locateFile: () => uri }, fireImmediately: true });
}
