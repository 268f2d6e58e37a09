import { useStoredQuery } from '@/db/use-database';
import { panelWithId } from './panel-store';

export const usePanel = (id: string) =>
  useStoredQuery(['blood', 'panel', id], (db) => panelWithId(db, id));
