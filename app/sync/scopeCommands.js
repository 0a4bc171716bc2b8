import { registerReport, requestPurge } from "../api/sync";
import { deleteScopeRows, storeRemoteScope } from "../database/enrolment";
import { listScopeFileRows, listScopeRows } from "../database/scopeRows";
import { getSyncScope } from "../database/syncScopes";
import { removePhotoFiles } from "../media/removePhotoFiles";
import { splitIntoChunks } from "../utils/splitIntoChunks";
import SyncError from "./SyncError";
import { syncScopeRows } from "./syncRows";

/** The server's limit for one purge request. */
const MAX_PURGE_ID_COUNT = 10_000;

/** Pushes and pulls `scopeId` now, also while automatic backup is off. */
export async function syncScope(context, scopeId) {
  try {
    await syncScopeRows(context, scopeId, { shouldSend: true });
  } catch (error) {
    // The worker takes the scope over, with its retry schedule.
    context.requestRowSync();
    throw error;
  }
}

/** Stores a scope that the server returned on starting or joining a group, and syncs it. */
export async function adoptScope(context, remoteScope) {
  const { database } = context;
  await context.runExclusively(() => {
    // A pull may have overtaken this response, whose lower revision would read as a replaced copy.
    const cursor = getSyncScope(database, remoteScope.id)?.cursor ?? 0;
    const revision = Math.max(remoteScope.revision, cursor);
    storeRemoteScope(database, { ...remoteScope, revision });
  });
  await syncScope(context, remoteScope.id);
}

/** Enrols a report and sends its rows. If the server refuses it, the report stays local. */
export async function enrolReport(context, reportId) {
  await adoptScope(context, await registerReport(context, reportId));
}

function listUnpurgedDeletedIds(database, reportId) {
  return listScopeRows(database, { id: reportId, kind: "report" })
    .filter(({ row }) => row.deletedAt && !row.purgedAt)
    .map(({ row }) => row.id);
}

/**
 * Empties Recently deleted of enrolled reports. The pull that follows removes the files. A row that
 * is deleted after this call, or whose deletion has not reached this phone, stays restorable.
 */
export async function purgeDeleted(context, scopeIds) {
  const deletedIdsByScopeId = new Map(
    scopeIds.map((scopeId) => [scopeId, listUnpurgedDeletedIds(context.database, scopeId)]),
  );
  for (const [scopeId, deletedIds] of deletedIdsByScopeId) {
    const isPushed = await syncScopeRows(context, scopeId, { shouldSend: true });
    if (!isPushed) throw new SyncError("plan_required", `Scope ${scopeId} has unsent changes`);
    for (const entityIds of splitIntoChunks(deletedIds, MAX_PURGE_ID_COUNT)) {
      await requestPurge(context, scopeId, entityIds);
    }
    await syncScope(context, scopeId);
  }
}

/** Removes a former member's read-only copy of a report from this phone. */
export function discardReportCopy(context, reportId) {
  const { database } = context;
  return context.runExclusively(() => {
    const scope = getSyncScope(database, reportId);
    if (scope?.role !== "formerMember") {
      throw new Error(`Report ${reportId} is not a former member's copy`);
    }
    const photos = listScopeFileRows(database, scope);
    deleteScopeRows(database, scope);
    for (const photo of photos) removePhotoFiles(context, photo);
  });
}
