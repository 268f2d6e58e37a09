import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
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
    // The app that receives a file may read it after the sheet closes, so it stays until the next.
    const folder = new Directory(Paths.cache, 'saved');
    if (folder.exists) folder.delete();
    const file = new File(folder, name);
    file.create({ intermediates: true });
    await write((text) => file.write(text, { append: true }));
    await shareAsync(file.uri, { mimeType: 'application/octet-stream', UTI: 'public.data' });
  },
};
