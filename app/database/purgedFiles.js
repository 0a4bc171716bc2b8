import { and, eq, inArray, isNotNull, lte, or } from "drizzle-orm";
import { ENTITIES } from "./entities";
import { attachments, notes } from "./schema/accountTables";
import { photos, reports } from "./schema/reportTables";
import { createScopeCondition, getFileEntity } from "./scopeRows";

const isPurged = (table) => and(isNotNull(table.deletedAt), isNotNull(table.purgedAt));

/**
 * Returns the rows of `scope` that still have a file although they are both deleted and purged,
 * themselves or with their report or note.
 */
export function listPurgedRowsWithFiles(database, scope) {
  const entity = getFileEntity(scope);
  const { table } = ENTITIES[entity];
  const [containerTable, containerId, hasFile] =
    entity === "photo"
      ? [reports, photos.reportId, or(isNotNull(photos.originalPath), isNotNull(photos.editedPath))]
      : [notes, attachments.noteId, isNotNull(attachments.originalPath)];
  return database.orm
    .select({ row: table })
    .from(table)
    .leftJoin(containerTable, eq(containerTable.id, containerId))
    .where(
      and(
        createScopeCondition(scope, entity),
        hasFile,
        or(isPurged(table), isPurged(containerTable)),
      ),
    )
    .all()
    .map(({ row }) => row);
}

/** Marks the notes and attachments deleted by `deletedUntil` as purged, and erases their text. */
export function markNotesPurged(database, deletedUntil) {
  const purgedAt = Date.now();
  const isExpired = lte(notes.deletedAt, deletedUntil);
  const expiredNoteIds = database.orm.select({ id: notes.id }).from(notes).where(isExpired);
  database.runTransaction(() => {
    database.orm
      .update(attachments)
      .set({ purgedAt })
      .where(
        or(lte(attachments.deletedAt, deletedUntil), inArray(attachments.noteId, expiredNoteIds)),
      )
      .run();
    database.orm
      .update(notes)
      .set({ purgedAt, title: "", body: "", searchText: "" })
      .where(isExpired)
      .run();
  });
}
