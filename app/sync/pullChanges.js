import { fetchChangedRows } from "../api/sync";
import { applyRemoteRows } from "../database/applyRemoteRows";
import { isScopeReplaced, storeRemoteScope } from "../database/enrolment";
import { isUnsafePurge } from "../database/isUnsafePurge";
import { restoreReport } from "../database/reports";
import { getSyncScope, updateSyncScope } from "../database/syncScopes";
import { removePurgedFiles } from "../media/purgeDeleted";

function storePage(database, page) {
  return database.runTransaction(() => {
    const isReplaced = isScopeReplaced(getSyncScope(database, page.scope.id), page.scope);
    storeRemoteScope(database, page.scope);
    // The page was cut at a cursor of the previous copy, so it is dropped and the pull starts over.
    if (isReplaced) return { changes: [], hasMore: true };

    const purgedReport = page.rows.find((row) => isUnsafePurge(database, row));
    const changes = applyRemoteRows(database, page.rows);
    const lastSyncedAt = page.hasMore ? undefined : Date.now();
    updateSyncScope(database, page.scope.id, { cursor: page.cursor, lastSyncedAt });
    // After the cursor has moved, so that the server knows this restore follows the delete.
    if (purgedReport) restoreReport(database, purgedReport.id);
    return { changes, hasMore: page.hasMore };
  });
}

function removeReplacedEdits({ fileSystem, mediaStorage }, changes) {
  for (const { previousRow, row } of changes) {
    if (previousRow.editedPath && !row.editedPath) {
      fileSystem.remove(mediaStorage.getUri(previousRow.editedPath));
      mediaStorage.removeRenditions(previousRow);
    }
  }
}

/** Takes the server's merged rows of `scopeId`. Each page commits together with its cursor. */
export async function pullChanges(context, scopeId) {
  const { database } = context;
  let hasMore = true;
  while (hasMore) {
    const page = await fetchChangedRows(context, scopeId, getSyncScope(database, scopeId).cursor);
    const outcome = storePage(database, page);
    removeReplacedEdits(context, outcome.changes);
    if (outcome.changes.some(({ row }) => row.purgedAt)) await removePurgedFiles(context);
    hasMore = outcome.hasMore;
  }
}
