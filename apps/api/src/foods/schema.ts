import { sql } from 'drizzle-orm';
import { customType, doublePrecision, index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import type { FoodSource } from './food-record';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const foods = pgTable(
  'foods',
  {
    /** The source with the barcode or name, so that loading a food again replaces it. */
    id: text().primaryKey(),
    source: text().$type<FoodSource>().notNull(),
    gtin: text(),
    name: text().notNull(),
    brand: text(),
    kcal: doublePrecision().notNull(),
    protein: doublePrecision(),
    carbs: doublePrecision(),
    fat: doublePrecision(),
    servingGrams: doublePrecision(),
    servingLabel: text(),
    words: tsvector().notNull(),
    /** Of thousands of matches, only the least specific are ranked. */
    specificity: integer().notNull(),
  },
  (table) => [
    index('foods_gtin').on(table.gtin),
    index('foods_words').using('gin', table.words),
    index('foods_specificity').on(table.specificity),
  ],
);

/** The words that a mistyped one may stand for. */
export const foodWords = pgTable(
  'food_words',
  { word: text().primaryKey(), uses: integer('uses').notNull() },
  (table) => [index('food_words_trigrams').using('gin', sql`${table.word} gin_trgm_ops`)],
);
