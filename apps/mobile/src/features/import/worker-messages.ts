import type { DayPack } from '@recovery/core';
import type { HealthImport } from '@recovery/imports';

/** What the import worker says about the one file that it is sent. */
export type WorkerMessage =
  | { kind: 'progress'; share: number }
  | { kind: 'packs'; packs: DayPack[] }
  | { kind: 'done'; facts: Omit<HealthImport, 'packs'> }
  | { kind: 'failed'; message: string };
