import { getBackupState, isBackupSuspended } from "../database/backupState";
import { isGroupActive, listSyncScopes } from "../database/syncScopes";

export function canConnect({ state, signal }) {
  return state.isOnline && !state.isUnauthorized && !signal.aborted;
}

export function isPlanRequired({ state }) {
  return !state.isPro || state.isPlanRefused;
}

/**
 * Returns the enrolled scopes, active groups first, each with `canSend` and `canReceive`. An active
 * group always sends. A backup sends unless Pro has lapsed or the user has suspended it.
 */
export function listScopesByPriority(context) {
  const { database } = context;
  const canSendBackup = !isPlanRequired(context) && !isBackupSuspended(getBackupState(database));
  return listSyncScopes(database)
    .map((scope) => ({
      ...scope,
      canSend: isGroupActive(scope) || (scope.role === "owner" && canSendBackup),
      canReceive: scope.role !== "formerMember" && scope.epoch !== null,
    }))
    .sort((first, second) => Number(isGroupActive(second)) - Number(isGroupActive(first)));
}
