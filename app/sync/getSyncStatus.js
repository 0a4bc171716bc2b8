import { getBackupState } from "../database/backupState";
import { countChangeEventsByScope } from "../database/changeEvents";
import { countPendingTransfers } from "../database/fileTransfers";
import { listRejectedCreates } from "../database/syncFailures";
import { isGroupActive } from "../database/syncScopes";
import { sumBy } from "../utils/sumBy";
import { canConnect, isPlanRequired, listScopesByPriority } from "./syncPolicy";

/**
 * @typedef {object} ScopeStatus
 * @property {"queued" | "uploading" | "downloading" | "synced" | "failed" | "paused" | "readOnly"}
 *   state
 * @property {"report" | "account"} kind
 * @property {"owner" | "member" | "formerMember"} role
 * @property {boolean} isGroupActive
 * @property {number} memberCount
 * @property {number | null} lastSyncedAt
 * @property {boolean} isAwaitingRows Whether a restore or join has yet to finish its first pull.
 * @property {number} unsentChangeCount
 * @property {number} unsentFileCount
 * @property {number} refusedFileCount The unsent files that only the user's Retry sends again.
 * @property {number} missingFileCount Files that the server holds and this phone does not.
 * @property {number} failedCount
 * @property {string | null} failureCode
 */

function createScopeStatus(scope, eventCount) {
  return {
    kind: scope.kind,
    role: scope.role,
    isGroupActive: isGroupActive(scope),
    memberCount: scope.group?.members.length ?? 1,
    lastSyncedAt: scope.lastSyncedAt,
    isAwaitingRows: scope.canReceive && scope.lastSyncedAt === null && eventCount === 0,
    // Registering the scope is itself a change that the server lacks.
    unsentChangeCount: Math.max(eventCount, scope.epoch === null ? 1 : 0),
    unsentFileCount: 0,
    refusedFileCount: 0,
    missingFileCount: 0,
    failedCount: 0,
    failureCode: null,
  };
}

function addFailures(status, code, failedCount) {
  status.failedCount += failedCount;
  status.failureCode ??= code;
}

function addTransferCounts(database, statuses, direction) {
  const pendingCounts = countPendingTransfers(database, direction, Object.keys(statuses));
  for (const { scopeId, code, retryState, fileCount } of pendingCounts) {
    const status = statuses[scopeId];
    status[direction === "upload" ? "unsentFileCount" : "missingFileCount"] += fileCount;
    if (retryState === "refused") status.refusedFileCount += fileCount;
    if (code && retryState !== "due") addFailures(status, code, fileCount);
  }
}

function getScopeState(context, scope, status) {
  if (scope.role === "formerMember") return "readOnly";
  const isSending = status.unsentChangeCount + status.unsentFileCount > 0;
  const isReceiving = status.isAwaitingRows || status.missingFileCount > 0;
  if (isSending && !scope.canSend) return "paused";
  if (status.failedCount > 0) return "failed";
  if (!isSending && !isReceiving) return "synced";
  if (!canConnect(context)) return "queued";
  if (context.state.errorCode) return "failed";
  return isSending ? "uploading" : "downloading";
}

function sumField(statuses, field) {
  return sumBy(statuses, (status) => status[field]);
}

/** Backup covers the scopes that the account owns. Downloads are counted for every scope. */
function getBackupStatus(statuses) {
  const ownStatuses = statuses.filter((status) => status.role === "owner");
  const liveStatuses = statuses.filter((status) => status.role !== "formerMember");
  const reportStatuses = ownStatuses.filter((status) => status.kind === "report");
  return {
    scopeCount: ownStatuses.length,
    unsentPhotoCount: sumField(reportStatuses, "unsentFileCount"),
    unsentChangeCount: sumField(ownStatuses, "unsentChangeCount"),
    unsentFileCount: sumField(ownStatuses, "unsentFileCount"),
    refusedFileCount: sumField(ownStatuses, "refusedFileCount"),
    failedCount: sumField(ownStatuses, "failedCount"),
    failureCode: ownStatuses.find((status) => status.failureCode)?.failureCode ?? null,
    awaitedScopeCount: liveStatuses.filter((status) => status.isAwaitingRows).length,
    missingFileCount: sumField(liveStatuses, "missingFileCount"),
    lastSyncedAt: Math.max(0, ...ownStatuses.map((status) => status.lastSyncedAt)),
  };
}

/**
 * Describes every enrolled scope with a fixed number of queries, which read only the rows that
 * are still to be transferred. Badges select from the result and run no query of their own.
 */
export function getSyncStatus(context) {
  const { database, state } = context;
  const scopes = listScopesByPriority(context);
  const eventCounts = countChangeEventsByScope(database);
  const statuses = Object.fromEntries(
    scopes.map((scope) => [scope.id, createScopeStatus(scope, eventCounts.get(scope.id) ?? 0)]),
  );
  addTransferCounts(database, statuses, "upload");
  addTransferCounts(database, statuses, "download");
  for (const { scopeId, code } of listRejectedCreates(database)) {
    addFailures(statuses[scopeId], code, 1);
  }
  for (const scope of scopes) {
    statuses[scope.id].state = getScopeState(context, scope, statuses[scope.id]);
  }
  return {
    scopes: statuses,
    backup: getBackupStatus(Object.values(statuses)),
    backupState: getBackupState(database),
    errorCode: state.errorCode,
    isPlanRequired: isPlanRequired(context),
    isSocketConnected: state.isSocketConnected,
  };
}
