import { deleteBackup, fetchRestorableScopes } from "../api/backup";
import {
  deleteBackupState,
  getBackupState,
  isBackupActive,
  updateBackupState,
} from "../database/backupState";
import { enrolScope, listLocalReportIds, unenrolScope } from "../database/enrolment";
import { countPendingTransfers } from "../database/fileTransfers";
import { hasReducedDownloads } from "../database/reducedDownloads";
import { getSyncScope, isGroupActive, listSyncScopes } from "../database/syncScopes";
import { yieldToEventLoop } from "../utils/yieldToEventLoop";
import { requeueDownloads } from "./restoreBackup";
import { isPlanRequired } from "./syncPolicy";
import { syncScopeRows } from "./syncRows";

function listLocalScopes(database) {
  const reportScopes = listLocalReportIds(database).map((id) => ({ id, kind: "report" }));
  const accountScope = { id: database.accountId, kind: "account" };
  return getSyncScope(database, accountScope.id) ? reportScopes : [accountScope, ...reportScopes];
}

function shouldEnrol(context) {
  const isActive = isBackupActive(getBackupState(context.database));
  return isActive && !isPlanRequired(context) && !context.signal.aborted;
}

/** While a backup is active, enrols every local scope. This needs no connection. */
export async function enrolLocalScopes(context) {
  const { database } = context;
  if (!shouldEnrol(context)) return;
  for (const scope of listLocalScopes(database)) {
    await yieldToEventLoop();
    if (!shouldEnrol(context)) return;
    if (!getSyncScope(database, scope.id)) enrolScope(database, scope);
  }
}

/** Ends a requested backup once nothing more can be sent, and records it if it is complete. */
export function recordBackupProgress(database, backupStatus) {
  const backupState = getBackupState(database);
  const { unsentChangeCount, unsentFileCount, refusedFileCount, failedCount } = backupStatus;
  const isSending = unsentChangeCount > 0 || unsentFileCount > refusedFileCount;
  if (!isBackupActive(backupState) || isSending || listLocalScopes(database).length > 0) return;

  const hasChanged = backupStatus.lastSyncedAt > (backupState.lastCompletedAt ?? 0);
  const isComplete = failedCount === 0;
  if (backupState.isRequested || (hasChanged && isComplete)) {
    const lastCompletedAt = isComplete ? Date.now() : backupState.lastCompletedAt;
    updateBackupState(database, { isRequested: false, lastCompletedAt });
  }
}

/**
 * Resolves to what deleting the cloud copy would destroy: "missingData" if it holds rows or files
 * that this phone does not, "largerPhotos" if this phone has only reduced copies, or else null.
 */
export async function findCloudOnlyData(context) {
  const { database } = context;
  const scopes = (await fetchRestorableScopes(context)).filter(
    (scope) => scope.role === "owner" && !isGroupActive(scope),
  );
  const scopeIds = scopes.map((scope) => scope.id);
  if (scopeIds.some((id) => !getSyncScope(database, id)?.lastSyncedAt)) return "missingData";
  for (const scope of scopes) {
    // Another phone of this account may have added photos since the last pull.
    const { cursor } = getSyncScope(database, scope.id);
    if (cursor !== scope.revision) await syncScopeRows(context, scope.id, { shouldSend: false });
    requeueDownloads(context, scope, { includesReduced: false });
    await yieldToEventLoop();
  }
  if (countPendingTransfers(database, "download", scopeIds).length > 0) {
    context.requestTransfers();
    return "missingData";
  }
  return hasReducedDownloads(database, scopeIds) ? "largerPhotos" : null;
}

/** Deletes the server's copy of everything but active groups, and makes those scopes local. */
export function deleteCloudCopy(context) {
  const { database } = context;
  return context.runExclusively(async () => {
    // If the answer is lost, the next pass finds out whether the server deleted the copy.
    context.state.isScopeListOutdated = true;
    const deletedScopeIds = new Set(await deleteBackup(context).finally(context.requestRowSync));
    database.runTransaction(() => {
      deleteBackupState(database);
      for (const scope of listSyncScopes(database)) {
        if (deletedScopeIds.has(scope.id) || scope.epoch === null) unenrolScope(database, scope);
      }
    });
  });
}
