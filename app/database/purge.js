import { and, eq, inArray, isNotNull, isNull, lte, notInArray, or } from "drizzle-orm";
import { ENTITIES } from "./entities";
import { attachments, notes } from "./schema/accountTables";
import { photos, reports } from "./schema/reportTables";
import { syncScopes } from "./schema/syncTables";
import { createScopeCondition, getScopeEntities } from "./scopeRows";
import { getSyncScope } from "./syncScopes";

/**
 * The entities that are purged, with the content that is erased. The row itself stays, because a
 * photo's row reserves its sequence number.
 */
const ERASED_FIELDS = {
  report: {},
  item: {},
  photo: { latitude: null, longitude: null, ocrText: null, barcodes: null },
  note: { title: "", body: "", searchText: "" },
  attachment: {},
};

/** The entities that own files, each with the parent whose purge takes those files too. */
const FILE_OWNERS = {
  photo: { parentTable: reports, parentId: photos.reportId, paths: ["originalPath", "editedPath"] },
  attachment: { parentTable: notes, parentId: attachments.noteId, paths: ["originalPath"] },
};

const isPurged = (table) => and(isNotNull(table.deletedAt), isNotNull(table.purgedAt));

function isInLocalReport(database, table) {
  const reportId = table === reports ? reports.id : table.reportId;
  return notInArray(reportId, database.orm.select({ id: syncScopes.id }).from(syncScopes));
}

/**
 * Sets `purgedAt` on the rows of local scopes that were deleted at or before `deletedUntil`. In an
 * enrolled scope only the server purges.
 */
export function markRowsPurged(database, deletedUntil) {
  const isAccountEnrolled = Boolean(getSyncScope(database, database.accountId));
  database.runTransaction(() => {
    for (const [entity, erasedFields] of Object.entries(ERASED_FIELDS)) {
      const { table, scopeKind } = ENTITIES[entity];
      if (scopeKind === "account" && isAccountEnrolled) continue;
      const isLocal = scopeKind === "report" ? isInLocalReport(database, table) : undefined;
      const purgedRows = database.orm
        .update(table)
        .set({ ...erasedFields, purgedAt: Date.now() })
        .where(and(lte(table.deletedAt, deletedUntil), isNull(table.purgedAt), isLocal))
        .returning({ id: table.id })
        .all();
      if (purgedRows.length > 0) database.markChanged(table);
    }
  });
}

/**
 * Returns up to `limit` `{ entity, row }` that still have a file although they, or their report or
 * note, are both deleted and purged.
 */
export function listPurgedFileOwners(database, limit) {
  for (const [entity, { parentTable, parentId, paths }] of Object.entries(FILE_OWNERS)) {
    const { table } = ENTITIES[entity];
    const hasFile = or(...paths.map((path) => isNotNull(table[path])));
    const purgedParentIds = database.orm
      .select({ id: parentTable.id })
      .from(parentTable)
      .where(isPurged(parentTable));
    // Two queries use two indexes, where one with OR would scan the table.
    for (const condition of [isPurged(table), inArray(parentId, purgedParentIds)]) {
      const rows = database.orm
        .select()
        .from(table)
        .where(and(condition, hasFile))
        .limit(limit)
        .all();
      if (rows.length > 0) return rows.map((row) => ({ entity, row }));
    }
  }
  return [];
}

/** Records that this phone no longer has the files of a row. Paths are never synced. */
export function clearFilePaths(database, entity, id) {
  const { table } = ENTITIES[entity];
  const fields = Object.fromEntries(FILE_OWNERS[entity].paths.map((path) => [path, null]));
  database.orm.update(table).set(fields).where(eq(table.id, id)).run();
  database.markChanged(table);
}

/** Removes the purged local reports with all their rows. Their files must already be removed. */
export function deletePurgedReports(database) {
  database.runTransaction(() => {
    const purgedReports = database.orm
      .select({ id: reports.id })
      .from(reports)
      .where(and(isPurged(reports), isInLocalReport(database, reports)))
      .all();
    for (const { id } of purgedReports) {
      for (const entity of getScopeEntities("report")) {
        const isInReport = createScopeCondition({ id, kind: "report" }, entity);
        database.orm.delete(ENTITIES[entity].table).where(isInReport).run();
      }
    }
  });
}
