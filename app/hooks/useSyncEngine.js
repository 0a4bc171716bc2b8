import { useSyncStore } from "../stores/syncStore";

/** Returns the signed-in account's sync engine, or null while the account has no session. */
export default function useSyncEngine() {
  return useSyncStore((state) => state.engine);
}
