import { fetchRestorableScopes } from "../api/backup";
import { requestBackup, setBackupAutomatic } from "../database/backupState";
import { requeueRejectedCreates } from "../database/enrolment";
import { attachments } from "../database/schema/accountTables";
import { photos, reports } from "../database/schema/reportTables";
import {
  backupStates,
  changeEvents,
  syncFailures,
  syncScopes,
} from "../database/schema/syncTables";
import { markAllTransfersDue } from "../database/syncFailures";
import { createTaskQueue } from "../utils/createTaskQueue";
import { deleteCloudCopy, findCloudOnlyData, recordBackupProgress } from "./backup";
import { createScopeSocket } from "./createScopeSocket";
import { createSyncWorkers } from "./createSyncWorkers";
import { createThrottledCall } from "./createThrottledCall";
import { getSyncStatus } from "./getSyncStatus";
import { restoreBackup } from "./restoreBackup";
import * as commands from "./scopeCommands";
import { canConnect } from "./syncPolicy";

const POLL_INTERVAL_MS = 5_000;
/** Changes made within this time travel in one request. */
const PUSH_DELAY_MS = 100;
const STATUS_DELAY_MS = 200;

const PUSH_TABLES = [changeEvents, reports];
const STATUS_TABLES = [backupStates, changeEvents, syncFailures, syncScopes, photos, attachments];

/**
 * Starts syncing one account's enrolled scopes; with none it sends no request. The engine is idle
 * until `setConditions` reports a connection, and ends with `stop`.
 *
 * @param {object} options `database`, `mediaStorage`, `fileSystem`, `imageProcessor`, `api`, and:
 * @param {() => string} options.getToken
 * @param {(status: ReturnType<typeof getSyncStatus>) => void} options.onStatusChange
 * @param {() => void} options.onUnauthorized Called when a 401 has paused sync.
 */
export function createSyncEngine({ onStatusChange, onUnauthorized, ...services }) {
  const { database, api, getToken } = services;
  const controller = new AbortController();
  const { signal } = controller;
  const state = {
    isOnline: false,
    isForeground: false,
    isPro: false,
    isPlanRefused: false,
    isUnauthorized: false,
    isSocketConnected: false,
    isScopeListOutdated: true,
    hasActiveGroup: false,
    errorCode: null,
  };
  const context = {
    ...services,
    signal,
    state,
    outdatedScopeIds: new Set(),
    runExclusively: createTaskQueue(),
    updateState,
    pauseForSignIn,
    requestRowSync: () => workers.rows.requestPass(),
    requestTransfers,
  };
  const workers = createSyncWorkers(context);
  const scheduleStatus = createThrottledCall(publishStatus, { delayMs: STATUS_DELAY_MS, signal });
  const socket = createScopeSocket({
    url: api.defaults.baseURL,
    getToken,
    onConnectionChange: handleConnectionChange,
    onScopeChange: handleScopeChange,
    onRefusal: pauseForSignIn,
  });

  function updateState(fields) {
    if (Object.entries(fields).some(([field, value]) => state[field] !== value)) scheduleStatus();
    Object.assign(state, fields);
  }

  function isLive() {
    return state.hasActiveGroup && state.isForeground && canConnect(context);
  }

  function publishStatus() {
    const status = getSyncStatus(context);
    state.hasActiveGroup = Object.values(status.scopes).some((scope) => scope.isGroupActive);
    socket.setOpen(isLive());
    onStatusChange(status);
    try {
      recordBackupProgress(database, status.backup);
    } catch (error) {
      // A full disk must not end the app from a timer. The next status repeats the write.
      console.warn("Recording the backup's progress failed", error);
    }
  }

  function pauseForSignIn() {
    updateState({ isUnauthorized: true });
    onUnauthorized();
  }

  function requestTransfers() {
    workers.uploads.requestPass();
    workers.downloads.requestPass();
  }

  function retryWorkers() {
    for (const worker of Object.values(workers)) worker.retryNow();
  }

  function syncAllScopes() {
    state.isScopeListOutdated = true;
    updateState({ isUnauthorized: false, errorCode: null });
    retryWorkers();
  }

  function handleScopeChange(scopeId) {
    context.outdatedScopeIds.add(scopeId);
    retryWorkers();
  }

  /** Messages that were sent while the socket was closed are lost, so connecting syncs all. */
  function handleConnectionChange(isSocketConnected) {
    updateState({ isSocketConnected });
    if (isSocketConnected) syncAllScopes();
  }

  function pollScopes() {
    if (!isLive() || state.isSocketConnected || workers.rows.isWaitingToRetry()) return;
    state.isScopeListOutdated = true;
    workers.rows.requestPass();
  }

  /** @param {{ isOnline: boolean, isForeground: boolean, isPro: boolean }} conditions */
  function setConditions(conditions) {
    const hasImproved = Object.entries(conditions).some(([field, value]) => value && !state[field]);
    updateState(conditions);
    if (!hasImproved) return;
    updateState({ isPlanRefused: false });
    syncAllScopes();
  }

  /** Tries everything that failed again, also what the server refused. */
  function retry() {
    requeueRejectedCreates(database);
    markAllTransfersDue(database);
    updateState({ isPlanRefused: false });
    syncAllScopes();
  }

  function backUpNow() {
    requestBackup(database);
    retry();
  }

  function setAutomaticBackup(isAutomatic) {
    setBackupAutomatic(database, isAutomatic);
    retryWorkers();
  }

  async function restore() {
    const scopeCount = await restoreBackup(context);
    retry();
    return scopeCount;
  }

  async function adoptScope(remoteScope) {
    await commands.adoptScope(context, remoteScope);
    retryWorkers();
  }

  const schedulePush = createThrottledCall(workers.rows.requestPass, {
    delayMs: PUSH_DELAY_MS,
    signal,
  });
  const unsubscribeFromChanges = database.subscribe(PUSH_TABLES, schedulePush);
  const unsubscribeFromStatus = database.subscribe(STATUS_TABLES, scheduleStatus);
  const pollTimer = setInterval(pollScopes, POLL_INTERVAL_MS);

  /** Cancels requests in flight. Queued events and files stay for the account's next engine. */
  function stop() {
    controller.abort();
    unsubscribeFromChanges();
    unsubscribeFromStatus();
    clearInterval(pollTimer);
    socket.setOpen(false);
  }

  publishStatus();

  return {
    setConditions,
    stop,
    retry,
    backUpNow,
    setAutomaticBackup,
    restore,
    adoptScope,
    listRestorableScopes: () => fetchRestorableScopes(context),
    findCloudOnlyData: () => findCloudOnlyData(context),
    deleteCloudCopy: () => deleteCloudCopy(context),
    enrolReport: (reportId) => commands.enrolReport(context, reportId),
    syncScope: (scopeId) => commands.syncScope(context, scopeId),
    purgeDeleted: (scopeIds) => commands.purgeDeleted(context, scopeIds),
    discardReportCopy: (reportId) => commands.discardReportCopy(context, reportId),
  };
}
