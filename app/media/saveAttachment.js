import { insertAttachment } from "../database/attachments";
import { getOriginalPath } from "./createMediaStorage";

/**
 * Copies the file at `sourceUri` into the account's storage and returns its new attachment row.
 * A photo is re-encoded upright and without EXIF.
 * `noteId` is null for the company logo.
 */
export async function saveAttachment(
  { database, mediaStorage, fileSystem, imageProcessor },
  { sourceUri, kind, name, noteId = null },
) {
  const id = database.createId();
  const originalPath = getOriginalPath({ id, kind });
  const outputUri = mediaStorage.getUri(originalPath);

  async function writeFile() {
    if (kind === "photo") {
      return imageProcessor.transformImage({ sourceUri, outputUri });
    }
    await fileSystem.copy(sourceUri, outputUri);
    return { width: null, height: null };
  }

  try {
    const { width, height } = await writeFile();
    const byteSize = fileSystem.getSize(outputUri);
    const fields = { id, noteId, kind, name, originalPath, byteSize, width, height };
    return insertAttachment(database, fields);
  } catch (error) {
    fileSystem.remove(outputUri);
    throw error;
  }
}
