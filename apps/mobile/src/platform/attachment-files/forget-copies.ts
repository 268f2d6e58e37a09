import { Directory, Paths } from 'expo-file-system';

export const OPENED_FOLDER = 'opened';

/** Removes the copies that picking and opening files leave in the cache. */
export function forgetCopies(): void {
  for (const name of ['DocumentPicker', 'ImagePicker', OPENED_FOLDER]) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
