import { useTranslation } from "react-i18next";
import { eraseDatabase } from "../../database/eraseDatabase";
import useAccountContext from "../../hooks/useAccountContext";
import useServices from "../../hooks/useServices";
import { showConfirmDialog } from "../../stores/dialogStore";
import { usePreferencesStore } from "../../stores/preferencesStore";
import { selectIsAccountDeleted, useSessionStore } from "../../stores/sessionStore";
import { showToast } from "../../stores/showToast";

/** Returns a function that asks, then signs out. A deleted account's data is erased with that. */
export default function useSignOut() {
  const { t } = useTranslation();
  const { fileSystem } = useServices();
  const { accountId, database, mediaStorage } = useAccountContext();
  const isAccountDeleted = useSessionStore(selectIsAccountDeleted);
  const signOut = useSessionStore((state) => state.signOut);

  const dialog = isAccountDeleted
    ? {
        title: t("account.deleted.signOutTitle"),
        message: t("account.deleted.signOutMessage"),
        confirmLabel: t("account.deleted.signOutConfirm"),
        isDestructive: true,
      }
    : {
        title: t("account.signOut.title"),
        message: t("account.signOut.message"),
        confirmLabel: t("account.signOut.action"),
      };

  return async function confirmSignOut() {
    if (!(await showConfirmDialog(dialog))) return;
    try {
      if (isAccountDeleted) {
        fileSystem.remove(mediaStorage.getUri(""));
        eraseDatabase(database);
        usePreferencesStore.getState().removeAccountPreferences(accountId);
      }
      await signOut();
    } catch (error) {
      console.warn("Signing out failed", error);
      showToast(t("errors.unknown"), { tone: "danger" });
    }
  };
}
