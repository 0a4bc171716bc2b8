import { registerReport, requestPurge } from "../api/sync";
import { deleteScopeRows, storeRemoteScope } from "../database/enrolment";
import { listScopeFileRows } from "../database/scopeRows";
import { getSyncScope } from "../database/syncScopes";
import { removePhotoFiles } from "../media/removePhotoFiles";
import SyncError from "./SyncError";
import { syncScopeRows } from "./syncRows";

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
  await context.runExclusively(() => storeRemoteScope(context.database, remoteScope));
  await syncScope(context, remoteScope.id);
}

/** Enrols a report and sends its rows. If the server refuses it, the report stays local. */
export async function enrolReport(context, reportId) {
  await adoptScope(context, await registerReport(context, reportId));
}

/** Empties Recently deleted of enrolled scopes. The pull that follows removes the files. */
export async function purgeDeleted(context, scopeIds) {
  for (const scopeId of scopeIds) {
    const isPushed = await syncScopeRows(context, scopeId, { shouldSend: true });
    if (!isPushed) throw new SyncError("plan_required", `Scope ${scopeId} has unsent changes`);
    await requestPurge(context, scopeId);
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
