import { fetchRestorableScopes } from "../api/backup";
import { getAccountSettings } from "../database/accountSettings";
import { storeRemoteScope } from "../database/enrolment";
import { updateFileFields, VARIANT_FIELDS } from "../database/fileTransfers";
import { isReducedDownload } from "../database/reducedDownloads";
import { getFileEntity, listScopeFileRows } from "../database/scopeRows";
import { yieldToEventLoop } from "../utils/yieldToEventLoop";

/**
 * Clears the path of each backed-up file of `scope` that is missing on disk, so that it is
 * downloaded. With `includesReduced` it does the same for each reduced download.
 */
export function requeueDownloads(context, scope, { includesReduced }) {
  const { database, fileSystem, mediaStorage } = context;
  const needsDownload = (path, cloudId) =>
    !fileSystem.exists(mediaStorage.getUri(path)) ||
    (includesReduced && isReducedDownload(database, cloudId));

  database.runTransaction(() => {
    for (const row of listScopeFileRows(database, scope)) {
      for (const { pathField, cloudIdField } of Object.values(VARIANT_FIELDS)) {
        const [path, cloudId] = [row[pathField], row[cloudIdField]];
        if (path && cloudId && needsDownload(path, cloudId)) {
          updateFileFields(database, getFileEntity(scope), row.id, { [pathField]: null });
        }
      }
    }
  });
}

/**
 * Enrols every scope that the server holds for the account, and resolves to their number. The
 * ordinary cycle then merges their rows by id, and resumes from each cursor after an interruption.
 * At Original quality, the account's own photos that were downloaded smaller are downloaded again.
 */
export function restoreBackup(context) {
  const { database } = context;
  return context.runExclusively(async () => {
    const scopes = await fetchRestorableScopes(context);
    database.runTransaction(() => scopes.forEach((scope) => storeRemoteScope(database, scope)));
    const isFullSize = getAccountSettings(database).cloudQuality === "original";
    for (const scope of scopes) {
      context.outdatedScopeIds.add(scope.id);
      requeueDownloads(context, scope, { includesReduced: isFullSize && scope.role === "owner" });
      await yieldToEventLoop();
    }
    return scopes.length;
  });
}
