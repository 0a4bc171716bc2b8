import { and, count, eq, isNotNull, isNull, ne, or, sql } from "drizzle-orm";
import { sumBy } from "../utils/sumBy";
import { defects, items, photos, reports } from "./schema/reportTables";
import { syncScopes } from "./schema/syncTables";

export const RECENTLY_DELETED_TABLES = [reports, items, photos, syncScopes];

const isRestorable = (table) => and(isNotNull(table.deletedAt), isNull(table.purgedAt));
const isLocalScope = isNull(syncScopes.role);
const isInWritableReport = and(
  isNull(reports.deletedAt),
  or(isLocalScope, ne(syncScopes.role, "formerMember")),
);
const reportColumns = { reportId: reports.id, reportTitle: reports.title, role: syncScopes.role };

function selectReports(database, columns) {
  return database.orm
    .select(columns)
    .from(reports)
    .leftJoin(syncScopes, eq(syncScopes.id, reports.id))
    .where(and(isRestorable(reports), or(isLocalScope, eq(syncScopes.role, "owner"))));
}

function selectItems(database, columns) {
  return database.orm
    .select(columns)
    .from(items)
    .innerJoin(reports, eq(reports.id, items.reportId))
    .leftJoin(syncScopes, eq(syncScopes.id, items.reportId))
    .where(and(isRestorable(items), isInWritableReport));
}

/** A CROSS JOIN makes SQLite start from the few deleted photos instead of from every report. */
function selectPhotos(database, columns) {
  return database.orm
    .select(columns)
    .from(photos)
    .crossJoin(items)
    .crossJoin(reports)
    .leftJoin(syncScopes, eq(syncScopes.id, photos.reportId))
    .where(
      and(
        isRestorable(photos),
        eq(items.id, photos.itemId),
        eq(reports.id, photos.reportId),
        isNull(items.deletedAt),
        isInWritableReport,
      ),
    );
}

function countPhotosWhere(condition) {
  return sql`(select count(*) from ${photos} where ${condition})`.mapWith(Number);
}

/**
 * Returns what the user can restore, newest deletion first. The rows of a deleted report or item
 * are not listed apart from it. `role` is the user's role in the report, or null in a local one.
 */
export function listRecentlyDeleted(database) {
  const reportRows = selectReports(database, {
    ...reportColumns,
    id: reports.id,
    name: reports.title,
    deletedAt: reports.deletedAt,
    photoCount: countPhotosWhere(and(eq(photos.reportId, reports.id), isNull(photos.deletedAt))),
  }).all();
  const itemRows = selectItems(database, {
    ...reportColumns,
    id: items.id,
    name: items.name,
    deletedAt: items.deletedAt,
    photoCount: countPhotosWhere(
      and(eq(photos.itemId, items.id), eq(photos.deletedAt, items.deletedAt)),
    ),
  }).all();
  const photoRows = selectPhotos(database, {
    ...reportColumns,
    id: photos.id,
    name: photos.name,
    deletedAt: photos.deletedAt,
    kind: photos.kind,
    originalPath: photos.originalPath,
    editId: photos.editId,
    editedPath: photos.editedPath,
  }).all();

  return [
    ...reportRows.map((row) => ({ ...row, entity: "report" })),
    ...itemRows.map((row) => ({ ...row, entity: "item" })),
    ...photoRows.map((row) => ({ ...row, entity: "photo" })),
  ].sort((first, second) => second.deletedAt - first.deletedAt);
}

/** Returns the length of `listRecentlyDeleted` without reading its rows. */
export function countRecentlyDeleted(database) {
  return sumBy(
    [selectReports, selectItems, selectPhotos],
    (selectRows) => selectRows(database, { rowCount: count() }).get().rowCount,
  );
}

/** Counts the defect records that restoring the deleted item `itemId` would bring back. */
export function countDeletedItemDefects(database, itemId) {
  return database.orm
    .select({ rowCount: count() })
    .from(defects)
    .innerJoin(items, eq(items.id, defects.itemId))
    .where(and(eq(defects.itemId, itemId), eq(defects.deletedAt, items.deletedAt)))
    .get().rowCount;
}
