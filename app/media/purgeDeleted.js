/**
 * Rows are marked as purged first and their files removed second. So a file goes only after its row
 * has left Recently deleted, and the next start finishes what a killed process left. Files are
 * found through their rows alone: no directory is scanned for files that look unused.
 */
import {
  clearFilePaths,
  deletePurgedReports,
  listPurgedFileOwners,
  markRowsPurged,
} from "../database/purge";
import { getExpiryCutoff } from "../domain/retention";
import { yieldToEventLoop } from "../utils/yieldToEventLoop";
import { removePhotoFiles } from "./removePhotoFiles";

/** Rows whose files are removed, synchronously, between two turns of the event loop. */
const BATCH_SIZE = 20;

/** Removes the files of the rows, in any scope, that are both deleted and purged. */
export async function removePurgedFiles(context) {
  const { database } = context;
  for (;;) {
    // Each batch is read anew, because a pull can restore a row while this function yields.
    const owners = listPurgedFileOwners(database, BATCH_SIZE);
    if (owners.length === 0) return;
    database.runTransaction(() => {
      for (const { entity, row } of owners) {
        removePhotoFiles(context, row);
        clearFilePaths(database, entity, row.id);
      }
    });
    await yieldToEventLoop();
  }
}

async function purgeLocalRows(context, deletedUntil) {
  markRowsPurged(context.database, deletedUntil);
  await removePurgedFiles(context);
  deletePurgedReports(context.database);
}

/** Purges the rows of local scopes whose retention period has ended. */
export function purgeExpiredRows(context) {
  return purgeLocalRows(context, getExpiryCutoff(Date.now()));
}

/** Purges every deleted row of local scopes. */
export function purgeAllDeletedRows(context) {
  return purgeLocalRows(context, Number.MAX_SAFE_INTEGER);
}
