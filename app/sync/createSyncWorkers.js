import ApiError from "../api/ApiError";
import { enrolLocalScopes } from "./backup";
import { createRetryingWorker } from "./createRetryingWorker";
import SyncError from "./SyncError";
import { syncRows } from "./syncRows";
import { transferFiles } from "./transferFiles";

/** Rows, uploads and downloads each have a worker, so that metadata never waits behind media. */
export function createSyncWorkers(context) {
  const { signal, updateState } = context;

  function handleError(error) {
    if (error.status === 401) context.pauseForSignIn();
    else if (!(error instanceof ApiError || error instanceof SyncError)) {
      console.warn("Sync failed", error);
    }
  }

  async function runRowPass() {
    await enrolLocalScopes(context);
    await syncRows(context);
    updateState({ errorCode: null });
    return true;
  }

  function handleRowError(error) {
    updateState({ errorCode: error.code ?? "unknown" });
    handleError(error);
  }

  function createFileWorker(direction) {
    const runPass = ({ isRetry }) => transferFiles(context, { direction, isRetry });
    return createRetryingWorker({ runPass, onError: handleError, signal });
  }

  return {
    rows: createRetryingWorker({ runPass: runRowPass, onError: handleRowError, signal }),
    uploads: createFileWorker("upload"),
    downloads: createFileWorker("download"),
  };
}
