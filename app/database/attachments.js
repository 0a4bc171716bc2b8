import { and, asc, eq, isNull } from "drizzle-orm";
import { deleteRow, getRow, insertRow, restoreRow } from "./applyLocalChange";
import { attachments } from "./schema/accountTables";

/** Returns the attachment `id`, deleted or not, or undefined. */
export function getAttachment(database, id) {
  return getRow(database, "attachment", id);
}

/** Returns the non-deleted attachments of a note, oldest first. */
export function listAttachments(database, noteId) {
  return database.orm
    .select()
    .from(attachments)
    .where(and(eq(attachments.noteId, noteId), isNull(attachments.deletedAt)))
    .orderBy(asc(attachments.createdAt), asc(attachments.id))
    .all();
}

export function insertAttachment(database, fields) {
  return insertRow(database, "attachment", fields);
}

export function deleteAttachment(database, id) {
  return deleteRow(database, "attachment", id);
}

export function restoreAttachment(database, id) {
  return restoreRow(database, "attachment", id);
}
