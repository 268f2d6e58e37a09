import { type QueryKey, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { Database } from './database';
import { throwExplained } from './storage-error';

export const DatabaseContext = createContext<Database | null>(null);

/** The signed-in account's own database, also while sample data is shown. */
export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('The database is only available inside StorageProvider.');
  return database;
}

/** A cached read. The key starts with its subject, and `read` gives null rather than undefined. */
export function useStoredQuery<T>(queryKey: QueryKey, read: (db: Database) => Promise<T>) {
  const db = useDatabase();
  return useQuery({ queryKey, queryFn: () => read(db), staleTime: Infinity });
}

/** A write that settles once the subject's queries on screen show it. */
export function useStoredMutation<Input = void, Result = unknown>(
  subject: string,
  write: (db: Database, input: Input) => Promise<Result>,
) {
  const db = useDatabase();
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (input: Input) => write(db, input).catch(throwExplained),
    onSuccess: () => queries.invalidateQueries({ queryKey: [subject] }),
  });
}
