import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { instant, json } from './columns';

export const chatMessages = sqliteTable(
  'chat_messages',
  {
    id: text().primaryKey(),
    role: text({ enum: ['user', 'assistant'] }).notNull(),
    text: text().notNull(),
    usedMetrics: json<unknown[]>().notNull().default([]),
    createdAt: instant().notNull(),
  },
  (table) => [index('chat_by_time').on(table.createdAt)],
);
