import { getRow } from "../database/applyLocalChange";
import { getScopeId } from "../database/entities";
import {
  countPendingTransfers,
  findReadyTransfer,
  getPendingVariants,
  resetInterruptedUploads,
  updateFileFields,
} from "../database/fileTransfers";
import {
  clearSyncFailures,
  markWaitingTransfersDue,
  recordSyncFailure,
} from "../database/syncFailures";
import { isGroupActive } from "../database/syncScopes";
import { yieldToEventLoop } from "../utils/yieldToEventLoop";
import { downloadFile } from "./downloadFile";
import { canConnect, listScopesByPriority } from "./syncPolicy";
import { uploadFile } from "./uploadFile";

/** Sending the same file again would fail the same way, so only the user's Retry does. */
const REFUSAL_CODES = [
  "file_missing",
  "file_too_large",
  "image_too_large",
  "request_too_large",
  "storage_quota_exceeded",
  "unsupported_media_type",
];

/** The server's row has changed, and a pull will tell how. */
const OUTDATED_ROW_CODES = [
  "media_not_found",
  "not_member",
  "row_purged",
  "scope_not_enrolled",
  "stale_edit",
  "unknown_entity",
];

/** After this many failures in a row the fault is not one file's, and the pass ends. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

function listTransferScopes(context, direction) {
  return listScopesByPriority(context).filter(
    (scope) => scope.canReceive && (direction === "download" || scope.canSend),
  );
}

/** Groups come before backups, and within each, new files before retries. */
function findNextTransfer(context, direction) {
  if (!canConnect(context)) return undefined;
  const scopes = listTransferScopes(context, direction);
  for (const tier of [scopes.filter(isGroupActive), scopes]) {
    const scopeIds = tier.map((scope) => scope.id);
    for (const isRetry of [false, true]) {
      const transfer = findReadyTransfer(context.database, { direction, scopeIds, isRetry });
      if (transfer) return transfer;
    }
  }
  return undefined;
}

function setUploadState(database, { direction, entity, row }, syncState) {
  if (direction === "upload") updateFileFields(database, entity, row.id, { syncState });
}

/** Records `error` against the file and returns its retry state, unless the file is not at fault. */
function handleFailure(context, transfer, error) {
  const { database } = context;
  const { direction, entity, row } = transfer;
  if (error.code === "plan_required") context.updateState({ isPlanRefused: true });
  if (error.code === "plan_required" || error.status === 401 || !canConnect(context)) {
    setUploadState(database, transfer, "local");
    throw error;
  }

  const scopeId = getScopeId(database, entity, row);
  if (OUTDATED_ROW_CODES.includes(error.code)) {
    context.outdatedScopeIds.add(scopeId);
    context.requestRowSync();
  }
  const code = error.code ?? "unknown";
  const retryState = REFUSAL_CODES.includes(code) ? "refused" : "waiting";
  database.runTransaction(() => {
    const failure = { entity, entityId: row.id, scopeId, stage: direction, code, retryState };
    recordSyncFailure(database, failure);
    setUploadState(database, transfer, "failed");
  });
  return retryState;
}

/** A variant that is refused does not hold back the other, and one replaced meanwhile is dropped. */
async function transferVariants(context, { direction, entity, row }) {
  const transferFile = direction === "upload" ? uploadFile : downloadFile;
  let refusal = null;
  for (const variant of getPendingVariants(row, direction)) {
    try {
      await transferFile(context, { entity, row, variant });
    } catch (error) {
      const currentEditId = getRow(context.database, entity, row.id)?.editId;
      if (variant === "edited" && currentEditId !== row.editId) continue;
      if (!REFUSAL_CODES.includes(error.code)) throw error;
      refusal = error;
    }
  }
  if (refusal) throw refusal;
}

/** Resolves to "transferred", "refused" or "waiting". */
async function runTransfer(context, transfer) {
  const { database } = context;
  const { direction, entity, row } = transfer;
  setUploadState(database, transfer, "uploading");
  try {
    await transferVariants(context, transfer);
  } catch (error) {
    return handleFailure(context, transfer, error);
  }
  database.runTransaction(() => {
    clearSyncFailures(database, direction, [row.id]);
    const isStored = Boolean(getRow(database, entity, row.id)?.cloudId);
    setUploadState(database, transfer, isStored ? "synced" : "local");
  });
  return "transferred";
}

/**
 * Uploads or downloads, one at a time, each file that the rows show to be on only one side.
 * Resolves to false if a failed transfer waits for the retry schedule.
 */
export async function transferFiles(context, { direction, isRetry }) {
  const { database } = context;
  if (isRetry) markWaitingTransfersDue(database, direction);
  if (isRetry && direction === "upload") resetInterruptedUploads(database);
  let failureCount = 0;
  let transfer = findNextTransfer(context, direction);
  while (transfer) {
    const outcome = await runTransfer(context, { ...transfer, direction });
    failureCount = outcome === "waiting" ? failureCount + 1 : 0;
    if (failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) return false;
    await yieldToEventLoop();
    transfer = findNextTransfer(context, direction);
  }
  const scopeIds = listTransferScopes(context, direction).map((scope) => scope.id);
  const pendingCounts = countPendingTransfers(database, direction, scopeIds);
  return !pendingCounts.some(({ retryState }) => retryState === "waiting");
}
