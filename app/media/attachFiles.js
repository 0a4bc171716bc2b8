import { saveNote } from "../database/notes";
import { sanitizeFileName } from "../domain/fileNames";
import { getFileExtension } from "./createMediaStorage";
import { saveAttachment } from "./saveAttachment";

const PDF_SIGNATURE = "%PDF-";
/** PDF readers accept the signature anywhere in this many leading bytes. */
const PDF_HEADER_LENGTH = 1024;

const MIME_TYPES = { photo: "image/jpeg", pdf: "application/pdf" };

export async function isPdfFile(fileSystem, uri) {
  const reader = await fileSystem.openReader(uri);
  try {
    return String.fromCharCode(...(await reader.read(PDF_HEADER_LENGTH))).includes(PDF_SIGNATURE);
  } finally {
    await reader.close();
  }
}

/**
 * Adds picked `files`, each `{ sourceUri, kind, name }`, to a note and removes the picker's
 * temporary copies. Resolves to the number of files that could not be added.
 */
export async function attachFiles(context, noteId, files) {
  let failedCount = 0;
  for (const file of files) {
    try {
      // The server accepts an attachment only after its note.
      saveNote(context.database, noteId);
      await saveAttachment(context, { ...file, noteId });
    } catch (error) {
      console.warn(`Attaching ${file.sourceUri} failed`, error);
      failedCount += 1;
    }
    context.fileSystem.remove(file.sourceUri);
  }
  return failedCount;
}

/** Copies an attachment to the cache under its own name, and resolves to `{ uri, mimeType }`. */
export async function createSharedCopy({ fileSystem, mediaStorage }, attachment) {
  const { id, kind, name, originalPath } = attachment;
  const fileName = `${sanitizeFileName(name)}.${getFileExtension(kind)}`;
  const uri = `${fileSystem.cacheDirectoryUri}attachments/${id}/${encodeURIComponent(fileName)}`;
  await fileSystem.copy(mediaStorage.getUri(originalPath), uri);
  return { uri, mimeType: MIME_TYPES[kind] };
}
