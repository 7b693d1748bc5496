import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Single values that belong to the account, such as the feed cursor. */
export const properties = sqliteTable('properties', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
