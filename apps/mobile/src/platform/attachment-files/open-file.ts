import { shareAsync } from 'expo-sharing';
import { Directory, File, Paths } from 'expo-file-system';
import { OPENED_FOLDER } from './forget-copies';
import type { HeldFile } from './held-file';

/** Hands a copy to the system's share sheet, which previews it or opens it in another app. */
export async function openFile({ name, mimeType, bytes }: HeldFile): Promise<void> {
  // The other app may still be reading after the sheet closes, so a copy lasts until the next.
  const folder = new Directory(Paths.cache, OPENED_FOLDER);
  if (folder.exists) folder.delete();
  folder.create();
  const copy = new File(folder, name.replace(/[^\w. -]/g, '_'));
  copy.write(bytes);
  await shareAsync(copy.uri, { mimeType });
}
