import { index, integer, sqliteTable, text } from "drizzle-orm/sqlite-core";

/** An enrolled scope. Its id is a report id or the account id. A local scope has no row. */
export const syncScopes = sqliteTable("sync_scopes", {
  id: text().primaryKey(),
  kind: text({ enum: ["report", "account"] }).notNull(),
  /** "formerMember" makes the report read-only on this phone. */
  role: text({ enum: ["owner", "member", "formerMember"] }).notNull(),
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
