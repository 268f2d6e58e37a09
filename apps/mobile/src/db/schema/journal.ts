import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { date, flag } from './columns';

export const journalEntries = sqliteTable(
  'journal_entries',
  {
    date: date().notNull(),
    factor: text().notNull(),
    /** 0 or 1 for a toggle, else a count. */
    value: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.date, table.factor] })],
);

export const ownFactors = sqliteTable('own_factors', {
  name: text().primaryKey(),
  counted: flag(),
});
