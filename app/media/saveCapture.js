import {
  commitPendingCapture,
  deletePendingCapture,
  insertPendingCapture,
  listPendingCaptures,
} from "../database/pendingCaptures";
import { CaptureError } from "./CaptureError";
import { getOriginalPath } from "./createMediaStorage";

/** Space that capture leaves free, so that the database can still commit. */
export const RESERVED_FREE_BYTES = 20e6;

export function isDiskFull(fileSystem) {
  return fileSystem.getFreeBytes() <= RESERVED_FREE_BYTES;
}

/** Throws a CaptureError "diskFull" when only the reserve is free. */
export function assertFreeSpace(fileSystem, cause) {
  if (isDiskFull(fileSystem)) {
    throw new CaptureError("diskFull", `At most ${RESERVED_FREE_BYTES} bytes are free`, { cause });
  }
}

function getPendingPath({ id, photoFields }) {
  return getOriginalPath({ id, kind: photoFields.kind });
}

/** Performs whichever steps of `pendingCapture` remain. */
async function completeCapture({ database, fileSystem, mediaStorage }, pendingCapture) {
  const { sourceUri } = pendingCapture;
  const originalPath = getPendingPath(pendingCapture);
  const originalUri = mediaStorage.getUri(originalPath);
  // While the source exists, a file at the destination can only be a partial copy.
  if (fileSystem.exists(sourceUri)) await fileSystem.move(sourceUri, originalUri);

  const byteSize = fileSystem.getSize(originalUri);
  if (byteSize === 0) throw new CaptureError("emptyFile", `${sourceUri} is empty or missing`);
  return commitPendingCapture(database, pendingCapture, { originalPath, byteSize });
}

function discardCapture({ database, fileSystem, mediaStorage }, pendingCapture) {
  fileSystem.remove(pendingCapture.sourceUri);
  fileSystem.remove(mediaStorage.getUri(getPendingPath(pendingCapture)));
  deletePendingCapture(database, pendingCapture.id);
}

/**
 * Files the temporary file at `sourceUri` as a photo or video, and resolves to its row. The name is
 * assigned in the last step, so a rejection leaves no row and uses no sequence number.
 *
 * @param {object} capture
 * @param {string} capture.sourceUri
 * @param {object} capture.photoFields `kind`, `itemId`, `description` and other photo columns.
 *   `photoFields.defect` (`{ id, reportId, itemId, description, defectClass }`) attaches the photo
 *   to that defect, which is created if it does not exist.
 */
export async function saveCapture(context, { sourceUri, photoFields }) {
  let pendingCapture;
  try {
    pendingCapture = insertPendingCapture(context.database, { sourceUri, photoFields });
    return await completeCapture(context, pendingCapture);
  } catch (error) {
    if (pendingCapture) discardCapture(context, pendingCapture);
    assertFreeSpace(context.fileSystem, error);
    throw error;
  }
}

/**
 * Finishes the saves that a killed process left. One that can never succeed is discarded; after
 * any other failure it stays pending for the next start.
 */
export async function completePendingCaptures(context) {
  for (const pendingCapture of listPendingCaptures(context.database)) {
    try {
      await completeCapture(context, pendingCapture);
    } catch (error) {
      console.warn(`Pending capture ${pendingCapture.id} was not completed`, error);
      if (["emptyFile", "read_only"].includes(error.code)) discardCapture(context, pendingCapture);
    }
  }
}
