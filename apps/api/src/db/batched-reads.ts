import DataLoader from 'dataloader';

/**
 * Reads rows by key, with one query for all the keys asked for in a turn of the event loop.
 * Nothing is cached: each read sees every write that finished before it was asked for.
 */
export function batchedReads<Row>(
  query: (keys: readonly string[]) => Promise<Row[]>,
  keyOf: (row: Row) => string,
): (key: string) => Promise<Row[]> {
  const loader = new DataLoader<string, Row[]>(
    async (keys) => {
      const rows = await query(keys);
      return keys.map((key) => rows.filter((row) => keyOf(row) === key));
    },
    { cache: false, maxBatchSize: 32, batchScheduleFn: setImmediate },
  );
  return (key) => loader.load(key);
}
