import { fetchRestorableScopes } from "../api/backup";
import { storeRemoteScope } from "../database/enrolment";
import { updateFileFields, VARIANT_FIELDS } from "../database/fileTransfers";
import { getFileEntity, listScopeFileRows } from "../database/scopeRows";
import { yieldToEventLoop } from "../utils/yieldToEventLoop";

/** Clears the path of each backed-up file that is gone from the disk, so that it is downloaded. */
function clearMissingFilePaths({ database, fileSystem, mediaStorage }, scope) {
  for (const row of listScopeFileRows(database, scope)) {
    for (const { pathField, cloudIdField } of Object.values(VARIANT_FIELDS)) {
      const isBackedUp = row[pathField] && row[cloudIdField];
      if (isBackedUp && !fileSystem.exists(mediaStorage.getUri(row[pathField]))) {
        updateFileFields(database, getFileEntity(scope), row.id, { [pathField]: null });
      }
    }
  }
}

/**
 * Enrols every scope that the server holds for the account, and resolves to their number. The
 * ordinary cycle then merges their rows by id, and resumes from each cursor after an interruption.
 */
export function restoreBackup(context) {
  const { database } = context;
  return context.runExclusively(async () => {
    const scopes = await fetchRestorableScopes(context);
    database.runTransaction(() => scopes.forEach((scope) => storeRemoteScope(database, scope)));
    for (const scope of scopes) {
      context.outdatedScopeIds.add(scope.id);
      database.runTransaction(() => clearMissingFilePaths(context, scope));
      await yieldToEventLoop();
    }
    return scopes.length;
  });
}
