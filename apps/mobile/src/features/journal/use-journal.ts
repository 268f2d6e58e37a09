import { useStoredQuery } from '@/db/use-database';
import { allFactors, entriesBetween } from './journal-store';

export const useJournal = (from: string, to: string) =>
  useStoredQuery(['journal', from, to], async (db) => ({
    factors: await allFactors(db),
    entries: await entriesBetween(db, from, to),
  }));
