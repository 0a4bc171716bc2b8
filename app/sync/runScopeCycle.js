import { registerAccountScope } from "../api/backup";
import { registerReport } from "../api/sync";
import { deleteBackupState } from "../database/backupState";
import { storeRemoteScope, unenrolScope } from "../database/enrolment";
import { getSyncScope, updateSyncScope } from "../database/syncScopes";
import { pullChanges } from "./pullChanges";
import { pushChanges } from "./pushChanges";

const LOST_ACCESS_CODES = ["not_member", "scope_not_enrolled"];

function registerScope(context, scope) {
  return scope.kind === "account"
    ? registerAccountScope(context)
    : registerReport(context, scope.id);
}

/** Resolves to false if the server asks for Pro. The events then stay queued. */
async function sendScope(context, scope) {
  try {
    if (scope.epoch === null) {
      storeRemoteScope(context.database, await registerScope(context, scope));
    }
    await pushChanges(context, scope.id);
    return true;
  } catch (error) {
    if (error.code !== "plan_required") throw error;
    context.updateState({ isPlanRefused: true });
    return false;
  }
}

function handleLostAccess(database, scope) {
  if (scope.role !== "owner") {
    updateSyncScope(database, scope.id, { role: "formerMember" });
    return;
  }
  // The owner deleted the cloud copy on another phone. Automatic backup must not recreate it.
  database.runTransaction(() => {
    deleteBackupState(database);
    unenrolScope(database, scope);
  });
}

/**
 * Pushes (if `shouldSend`) and then pulls one scope. The caller runs one cycle at a time.
 * Resolves to false if the server refused the push for lack of Pro.
 */
export async function runScopeCycle(context, scopeId, { shouldSend }) {
  const { database } = context;
  const scope = getSyncScope(database, scopeId);
  if (!scope) return true;
  try {
    const isAccepted = !shouldSend || (await sendScope(context, scope));
    if (getSyncScope(database, scopeId).epoch !== null) await pullChanges(context, scopeId);
    return isAccepted;
  } catch (error) {
    if (!LOST_ACCESS_CODES.includes(error.code)) throw error;
    handleLostAccess(database, scope);
    return true;
  }
}
