import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import { throwExplained } from './storage-error';

export type SqlValue = string | number | null;

/** One SQLite connection: expo-sqlite in the app, sql.js in tests. */
export interface Connection {
  query(sql: string, params: SqlValue[]): Promise<unknown[][]>;
  /** Runs any number of statements that take no parameters. */
  script(sql: string): Promise<void>;
  close(): Promise<void>;
}

/** What a database and a transaction have in common. */
export type Queries = Pick<
  SqliteRemoteDatabase,
  'select' | 'insert' | 'update' | 'delete' | 'run' | 'values'
>;

export interface Database extends Queries {
  readonly name: string;
  /** All or nothing. Use only `tx` inside: the database itself waits for the work to end. */
  transaction<T>(work: (tx: Queries) => Promise<T>): Promise<T>;
  /** Finishes the queued work first. */
  close(): Promise<void>;
}

function queriesOver(query: Connection['query']): SqliteRemoteDatabase {
  return drizzle(
    async (sql, params, method) => {
      const rows = await query(sql, params);
      return { rows: (method === 'get' ? rows[0] : rows) as unknown[] };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

export async function atomically<T>(connection: Connection, work: () => Promise<T>): Promise<T> {
  try {
    await connection.script('begin immediate');
    const result = await work();
    await connection.script('commit');
    return result;
  } catch (error) {
    // A full disk makes SQLite roll back by itself, and a second rollback fails.
    await connection.script('rollback').catch(() => undefined);
    throw error;
  }
}

/** One queue holds statements and whole transactions, so no reader sees half a write. */
export function createDatabase(name: string, connection: Connection): Database {
  const queue = pLimit(1);
  const direct = queriesOver((sql, params) => connection.query(sql, params));
  const queued = queriesOver((sql, params) => queue(() => connection.query(sql, params)));
  return Object.assign(queued as Queries, {
    name,
    transaction: <T>(work: (tx: Queries) => Promise<T>) =>
      queue(() => atomically(connection, () => work(direct))).catch(throwExplained),
    close: () => queue(() => connection.close()),
  });
}
