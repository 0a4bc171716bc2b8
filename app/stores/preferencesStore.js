import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

/** Choices that stay on this phone. Settings that backup covers are in the database. */
export const usePreferencesStore = create(
  persist(
    (set) => ({
      /** Null until the user chooses, which means the phone's language. */
      uiLanguage: null,
      preferencesByAccountId: {},

      setUiLanguage: (uiLanguage) => set({ uiLanguage }),

      setAccountPreference: (accountId, key, value) =>
        set(({ preferencesByAccountId }) => ({
          preferencesByAccountId: {
            ...preferencesByAccountId,
            [accountId]: { ...preferencesByAccountId[accountId], [key]: value },
          },
        })),

      removeAccountPreferences: (accountId) =>
        set(({ preferencesByAccountId }) => ({
          preferencesByAccountId: Object.fromEntries(
            Object.entries(preferencesByAccountId).filter(([id]) => id !== accountId),
          ),
        })),
    }),
    { name: "preferences", storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
