import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";
import { createFileColumns, createSyncedColumns } from "./syncedColumns";

export const descriptionLists = sqliteTable("description_lists", {
  ...createSyncedColumns(),
  name: text().notNull(),
  language: text({ enum: ["en", "vi"] }).notNull(),
  /** Id of the built-in set that this list was copied from. */
  industry: text(),
  /** True for a list that receives the descriptions typed on Capture. */
  isDefault: integer({ mode: "boolean" }).notNull().default(false),
  entries: text({ mode: "json" }).notNull().default([]),
});

export const notes = sqliteTable("notes", {
  ...createSyncedColumns(),
  title: text().notNull().default(""),
  body: text().notNull().default(""),
  updatedAt: integer().notNull(),
  searchText: text().notNull().default(""),
});

export const attachments = sqliteTable(
  "attachments",
  {
    ...createSyncedColumns(),
    ...createFileColumns(),
    /** Null for the company logo. */
    noteId: text(),
    kind: text({ enum: ["photo", "pdf"] }).notNull(),
    name: text().notNull(),
  },
  (table) => [index("attachments_by_note").on(table.noteId)],
);

/** One row, whose id is the account id. A null field means that its default applies. */
export const accountSettings = sqliteTable("account_settings", {
  ...createSyncedColumns(),
  companyName: text(),
  logoAttachmentId: text(),
  inspectorName: text(),
  stampDate: integer({ mode: "boolean" }),
  stampTime: integer({ mode: "boolean" }),
  stampGps: integer({ mode: "boolean" }),
  cloudQuality: text({ enum: ["original", "high", "medium"] }),
  exportOptions: text({ mode: "json" }),
});
