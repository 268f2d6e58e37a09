import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { flag, instant } from './columns';

/** One row. */
export const profile = sqliteTable('profile', {
  id: integer().primaryKey(),
  birthYear: integer().notNull(),
  maxHeartRate: integer(),
  units: text({ enum: ['metric', 'imperial'] })
    .notNull()
    .default('metric'),
  aiConsent: flag(),
  aiConsentAt: instant(),
  /** The member has been asked for access to this phone's health store. */
  healthConnected: flag(),
  /** When sample data was switched on, or null while it is off. */
  sampleSince: instant(),
});

export type Profile = typeof profile.$inferSelect;
