import { integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

export const exportJobs = sqliteTable("export_jobs", {
  id: text().primaryKey(),
  reportId: text().notNull(),
  format: text({ enum: ["docx", "xlsx", "pdf"] }).notNull(),
  isZip: integer({ mode: "boolean" }).notNull().default(false),
  options: text({ mode: "json" }).notNull(),
  state: text({ enum: ["queued", "building", "done", "failed"] }).notNull(),
  fileName: text().notNull(),
  filePath: text(),
  byteSize: integer(),
  /** The QR link of this export: `{ id, url, expiresAt }`. */
  shareLink: text({ mode: "json" }),
  createdAt: integer().notNull(),
});
