import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** An enrolled scope. Its id is a report id or the account id. A local scope has no row. */
export const syncScopes = sqliteTable("sync_scopes", {
  id: text().primaryKey(),
  kind: text({ enum: ["report", "account"] }).notNull(),
  /** "formerMember" makes the report read-only on this phone. */
  role: text({ enum: ["owner", "member", "formerMember"] }).notNull(),
  /** The server's id for this enrolment. Null until the server has registered the scope. */
  epoch: text(),
  /** The last revision pulled. */
  cursor: integer().notNull().default(0),
  /** The server's last description of the group, with `state` and `members`; null without one. */
  group: text({ mode: "json" }),
  lastSyncedAt: integer(),
});

/** The outbox: changes that the server has not acknowledged, in `sequenceNumber` order. */
export const changeEvents = sqliteTable(
  "change_events",
  {
    sequenceNumber: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull(),
    scopeId: text().notNull(),
    entity: text().notNull(),
    entityId: text().notNull(),
    operation: text({ enum: ["create", "update", "move", "delete"] }).notNull(),
    fields: text({ mode: "json" }).notNull(),
    changedAt: integer().notNull(),
    baseRevision: integer().notNull(),
  },
  (table) => [
    index("change_events_by_scope").on(table.scopeId, table.sequenceNumber),
    index("change_events_by_entity").on(table.entityId),
  ],
);

/** A row whose create event was rejected, or whose file could not be transferred. */
export const syncFailures = sqliteTable(
  "sync_failures",
  {
    entityId: text().notNull(),
    stage: text({ enum: ["create", "upload", "download"] }).notNull(),
    entity: text().notNull(),
    scopeId: text().notNull(),
    code: text().notNull(),
    /** "waiting" becomes "due" on the retry schedule, and "refused" only when the user retries. */
    retryState: text({ enum: ["waiting", "due", "refused"] }).notNull(),
    failedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.entityId, table.stage] })],
);

/** One row, whose id is the account id. There is none until the user's first backup. */
export const backupStates = sqliteTable("backup_states", {
  id: text().primaryKey(),
  isAutomatic: integer({ mode: "boolean" }).notNull(),
  /** True from "Back up now" until that backup ends. */
  isRequested: integer({ mode: "boolean" }).notNull(),
  lastCompletedAt: integer(),
});

/** The cloud files of which this phone downloaded a smaller copy than the server holds. */
export const reducedDownloads = sqliteTable("reduced_downloads", {
  cloudId: text().primaryKey(),
});
