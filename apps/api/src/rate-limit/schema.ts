import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

export const rateWindows = pgTable(
  'rate_windows',
  {
    /** A hash of the route and the caller. */
    key: text().primaryKey(),
    hits: integer().notNull(),
    endsAt: instant().notNull(),
  },
  (table) => [index().on(table.endsAt)],
);
