import { useState } from "react";
import { useTranslation } from "react-i18next";
import { recoverExports } from "../../export/exportFiles";
import useAccountContext from "../../hooks/useAccountContext";
import useErrorMessage from "../../hooks/useErrorMessage";
import useServices from "../../hooks/useServices";
import useSyncEngine from "../../hooks/useSyncEngine";
import { purgeAllDeletedRows } from "../../media/purgeDeleted";
import { showConfirmDialog } from "../../stores/dialogStore";
import { showToast } from "../../stores/showToast";

/** Returns `purgeEntries()`, which empties local reports here and enrolled ones on the server. */
export default function usePurge(entries) {
  const { t } = useTranslation();
  const services = useServices();
  const { database, mediaStorage } = useAccountContext();
  const engine = useSyncEngine();
  const getErrorMessage = useErrorMessage();
  const [isPurging, setIsPurging] = useState(false);

  function getFailureMessage(error) {
    if (error.code === "network_error") return t("trash.needsConnection");
    return error.code ? getErrorMessage(error) : t("trash.emptyFailed");
  }

  async function purgeEntries() {
    // There is no engine, and no cloud copy, after the account was deleted.
    const ownedEntries = engine ? entries.filter((entry) => entry.role === "owner") : [];
    const scopeIds = [...new Set(ownedEntries.map((entry) => entry.reportId))];
    const isConfirmed = await showConfirmDialog({
      title: t("trash.confirmTitle"),
      message: scopeIds.length > 0 ? t("trash.confirmMessage") : t("trash.confirmMessageLocal"),
      confirmLabel: t("trash.confirm"),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsPurging(true);
    try {
      await purgeAllDeletedRows({ database, mediaStorage, fileSystem: services.fileSystem });
      if (scopeIds.length > 0) await engine.purgeDeleted(scopeIds);
      recoverExports({ database, mediaStorage, services });
      showToast(t("trash.emptied"), { tone: "success" });
    } catch (error) {
      console.warn("Emptying Recently deleted failed", error);
      showToast(getFailureMessage(error), { tone: "danger" });
    } finally {
      setIsPurging(false);
    }
  }

  return { purgeEntries, isPurging };
}
