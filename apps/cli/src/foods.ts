import { openDatabase } from '@recovery/api';
import { loadFoods, type LoadReport } from '@recovery/api/load-foods';
import { commandSettings, type ServerOptions } from './command-settings';

const count = (number: number) => number.toLocaleString('en');

export async function loadFoodFiles(paths: string[], options: ServerOptions): Promise<void> {
  const { db, close } = await openDatabase(commandSettings(options));
  try {
    const reports = await loadFoods(db, paths, showProgress);
    reports.forEach(show);
  } finally {
    await close();
  }
}

function showProgress(name: string, rows: number): void {
  console.error(`${printable(name)}: ${count(rows)} rows read`);
}

function show({ name, loaded, skipped, examples }: LoadReport): void {
  console.log(`${printable(name)}: ${count(loaded)} loaded, ${count(skipped)} skipped`);
  for (const example of examples) console.log(`  ${example}`);
  if (skipped > examples.length) console.log(`  and ${count(skipped - examples.length)} more`);
}

/** A name inside a zip can hold control characters. */
const printable = (text: string) => text.replace(/\p{Cc}/gu, ' ');
