import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { date, instant } from './columns';

export const meals = sqliteTable(
  'meals',
  {
    id: text().primaryKey(),
    date: date().notNull(),
    time: instant().notNull(),
    name: text().notNull(),
    /** Null until a queued barcode has been looked up. */
    kcal: integer(),
    protein: real(),
    carbs: real(),
    fat: real(),
    grams: real(),
    method: text({ enum: ['search', 'barcode', 'estimate'] }).notNull(),
    barcode: text(),
    lookup: text({ enum: ['pending', 'unknown'] }),
  },
  (table) => [index('meals_by_date').on(table.date), index('meals_by_lookup').on(table.lookup)],
);

/** Products that the server does not know, as the member filled them in. */
export const rememberedBarcodes = sqliteTable('remembered_barcodes', {
  gtin: text().primaryKey(),
  name: text().notNull(),
  kcal: integer().notNull(),
  protein: real(),
  carbs: real(),
  fat: real(),
  grams: real(),
});
