import { and, desc, isNull, sql } from "drizzle-orm";
import { createSearchText } from "../utils/text";
import { deleteRow, getRow, insertRow, restoreRow, updateRow } from "./applyLocalChange";
import { attachments, notes } from "./schema/accountTables";

const PREVIEW_LENGTH = 200;

export function getNote(database, noteId) {
  return getRow(database, "note", noteId);
}

function getAttachmentsByNoteId(database) {
  const rows = database.orm
    .select()
    .from(attachments)
    .where(isNull(attachments.deletedAt))
    .orderBy(attachments.createdAt, attachments.id)
    .all();
  const attachmentsByNoteId = new Map();
  for (const row of rows) {
    attachmentsByNoteId.set(row.noteId, [...(attachmentsByNoteId.get(row.noteId) ?? []), row]);
  }
  return attachmentsByNoteId;
}

/**
 * Returns the notes whose title or text holds every word of `searchText`, ignoring case and
 * accents, most recently changed first. Each has a `preview` of its text and its `attachments`.
 */
export function listNotes(database, searchText = "") {
  const words = createSearchText(searchText).split(" ").filter(Boolean);
  const wordConditions = words.map((word) => sql`instr(${notes.searchText}, ${word}) > 0`);
  const attachmentsByNoteId = getAttachmentsByNoteId(database);
  return database.orm
    .select({
      id: notes.id,
      title: notes.title,
      preview: sql`substr(${notes.body}, 1, ${PREVIEW_LENGTH})`.mapWith(String),
      updatedAt: notes.updatedAt,
    })
    .from(notes)
    .where(and(isNull(notes.deletedAt), ...wordConditions))
    .orderBy(desc(notes.updatedAt), notes.id)
    .all()
    .map((note) => ({ ...note, attachments: attachmentsByNoteId.get(note.id) ?? [] }));
}

/** Writes `fields` to the note `noteId`, creating the note at its first change. */
export function saveNote(database, noteId, fields = {}) {
  const values = { ...fields, updatedAt: Date.now() };
  if (getNote(database, noteId)) return updateRow(database, "note", noteId, values);
  return insertRow(database, "note", { id: noteId, ...values });
}

/** The note's attachments stay as they are, and return with it. */
export function deleteNote(database, noteId) {
  return deleteRow(database, "note", noteId);
}

export function restoreNote(database, noteId) {
  return restoreRow(database, "note", noteId);
}
