import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** A capture whose file is being moved into place. Start-up completes the rows that remain. */
export const pendingCaptures = sqliteTable("pending_captures", {
  id: text().primaryKey(),
  sourceUri: text().notNull(),
  photoFields: text({ mode: "json" }).notNull(),
  createdAt: integer().notNull(),
});
