import { updateFileFields } from "../database/fileTransfers";
import { listPurgedRowsWithFiles, markNotesPurged } from "../database/purgedFiles";
import { getFileEntity } from "../database/scopeRows";
import { getSyncScope } from "../database/syncScopes";
import { getExpiryCutoff } from "../domain/retention";
import { splitIntoChunks } from "../utils/splitIntoChunks";
import { yieldToEventLoop } from "../utils/yieldToEventLoop";
import { removePhotoFiles } from "./removePhotoFiles";

/** Rows handled before the event loop gets a turn. File removal is synchronous. */
const BATCH_SIZE = 10;

/** Removes the files of the rows of `scope` that are both deleted and purged. */
export async function removePurgedFiles(context, scope) {
  const { database } = context;
  const entity = getFileEntity(scope);
  const clearedPaths = { originalPath: null, ...(entity === "photo" && { editedPath: null }) };
  for (const rows of splitIntoChunks(listPurgedRowsWithFiles(database, scope), BATCH_SIZE)) {
    database.runTransaction(() => {
      for (const row of rows) {
        removePhotoFiles(context, row);
        updateFileFields(database, entity, row.id, clearedPaths);
      }
    });
    await yieldToEventLoop();
  }
}

/** Purges notes and attachments after the retention period. Once enrolled, the server does it. */
export async function purgeExpiredNotes(context) {
  const { database } = context;
  if (getSyncScope(database, database.accountId)) return;
  markNotesPurged(database, getExpiryCutoff(Date.now()));
  await removePurgedFiles(context, { id: database.accountId, kind: "account" });
}
