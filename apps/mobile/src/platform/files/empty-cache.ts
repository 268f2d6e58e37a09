import { Paths } from 'expo-file-system';

/** The pickers and the share sheet leave copies of reports and exports in the app's cache. */
export function emptyCache(): void {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch {
      // The system keeps some entries of its own there, which an app may not remove.
    }
  }
}
