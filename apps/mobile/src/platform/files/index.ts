import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './files';

export const files: Files = {
  async choose() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      size: file.size,
      async read(start, end) {
        const handle = file.open();
        try {
          handle.offset = start;
          return handle.readBytes(end - start);
        } finally {
          handle.close();
        }
      },
    };
  },

  async save(name, write) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await write((text) => file.write(text, { append: true }));
    await shareAsync(file.uri, { mimeType: 'application/octet-stream', UTI: 'public.data' });
  },
};
