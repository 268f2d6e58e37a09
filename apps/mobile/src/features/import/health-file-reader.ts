import type { HealthImport } from '@recovery/imports';

export interface HealthFileReader {
  /** Gives null if the member closes the picker. */
  pick(): Promise<File | null>;
  read(
    file: File,
    options: { signal: AbortSignal; onProgress: (share: number) => void },
  ): Promise<HealthImport>;
}
