import { useShallow } from "zustand/react/shallow";
import { useSyncStore } from "../stores/syncStore";

/**
 * Returns the sync status of a report or the account, or undefined while that scope is local.
 *
 * @returns {import("../sync/getSyncStatus").ScopeStatus | undefined}
 */
export default function useScopeStatus(scopeId) {
  return useSyncStore(useShallow((state) => state.scopes[scopeId]));
}
