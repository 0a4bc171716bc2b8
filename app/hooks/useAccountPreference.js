import { useCallback } from "react";
import { usePreferencesStore } from "../stores/preferencesStore";
import useAccountContext from "./useAccountContext";

/** Like useState, but remembered on this phone for the signed-in account under `key`. */
export default function useAccountPreference(key, defaultValue) {
  const { accountId } = useAccountContext();
  const value = usePreferencesStore((state) => state.preferencesByAccountId[accountId]?.[key]);
  const setValue = useCallback(
    (newValue) => usePreferencesStore.getState().setAccountPreference(accountId, key, newValue),
    [accountId, key],
  );
  return [value ?? defaultValue, setValue];
}
