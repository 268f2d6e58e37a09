import type { ChosenFile } from '@/platform/files/files';
import { BackupError, LONGEST_LINE_MB } from './backup-format';

const MB = 1024 ** 2;
const bytesPerRead = MB / 4;

/** Calls back with the file's lines, some at a time, and waits for each call. */
export async function readLines(
  file: ChosenFile,
  take: (lines: string[]) => Promise<void>,
): Promise<void> {
  const decoder = new TextDecoder();
  let unfinished = '';
  for (let start = 0; start < file.size; start += bytesPerRead) {
    const bytes = await file.read(start, Math.min(file.size, start + bytesPerRead));
    const lines = decoder.decode(bytes, { stream: true }).split('\n');
    lines[0] = unfinished + lines[0];
    unfinished = lines.pop()!;
    await take(lines);
    if (unfinished.length > LONGEST_LINE_MB * MB) {
      throw new BackupError(`This file has a line of over ${LONGEST_LINE_MB} MB.`);
    }
  }
  await take([unfinished]);
}
