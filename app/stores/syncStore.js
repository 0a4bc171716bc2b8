import { create } from "zustand";

const EMPTY_BACKUP_STATUS = {
  scopeCount: 0,
  unsentPhotoCount: 0,
  unsentChangeCount: 0,
  unsentFileCount: 0,
  refusedFileCount: 0,
  failedCount: 0,
  failureCode: null,
  awaitedScopeCount: 0,
  missingFileCount: 0,
  lastSyncedAt: 0,
};

/** The signed-in account's sync engine and its latest status. SyncController writes both. */
export const useSyncStore = create(() => ({
  engine: null,
  scopes: {},
  backup: EMPTY_BACKUP_STATUS,
  backupState: null,
  errorCode: null,
  isPlanRequired: false,
  isSocketConnected: false,
}));

export function resetSyncStore() {
  useSyncStore.setState(useSyncStore.getInitialState());
}
