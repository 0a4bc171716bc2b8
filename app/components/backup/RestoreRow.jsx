import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import useCloudAction from "../../hooks/useCloudAction";
import useErrorMessage from "../../hooks/useErrorMessage";
import usePlanGate from "../../hooks/usePlanGate";
import useSyncEngine from "../../hooks/useSyncEngine";
import { showConfirmDialog } from "../../stores/dialogStore";
import { showToast } from "../../stores/showToast";
import { useSyncStore } from "../../stores/syncStore";
import { colors } from "../../theme";
import ListRow from "../ListRow";

function getDownloadFailureCode({ scopes }) {
  const statuses = Object.values(scopes).filter((status) => status.role !== "formerMember");
  return statuses.find((status) => status.missingFileCount > 0 && status.failureCode)?.failureCode;
}

/** Starts Restore and shows what is still to come. An existing backup restores without Pro. */
export default function RestoreRow() {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { requirePro } = usePlanGate();
  const getErrorMessage = useErrorMessage();
  const backup = useSyncStore((state) => state.backup);
  const failureCode = useSyncStore(getDownloadFailureCode);

  const [restoreBackup, isRestoring] = useCloudAction(async () => {
    const scopes = await engine.listRestorableScopes();
    if (scopes.length === 0) {
      if (requirePro("backup")) showToast(t("backup.restoring.none"));
      return;
    }
    const isConfirmed = await showConfirmDialog({
      title: t("backup.restoring.title"),
      message: t("backup.restoring.message"),
      confirmLabel: t("backup.restore"),
    });
    if (!isConfirmed) return;
    await engine.restore();
    showToast(t("backup.restoring.started"));
  });

  function getSubtitle() {
    if (failureCode) return getErrorMessage({ code: failureCode });
    if (backup.missingFileCount > 0) {
      return t("backup.restoring.files", { count: backup.missingFileCount });
    }
    const isReceivingRows = backup.awaitedScopeCount > 0 && !backup.unsentFileCount;
    return t(isReceivingRows ? "backup.restoring.reports" : "backup.restoreHint");
  }

  return (
    <ListRow
      icon="cloud-download-outline"
      title={t("backup.restore")}
      subtitle={getSubtitle()}
      right={isRestoring ? <ActivityIndicator color={colors.accent} /> : null}
      disabled={!engine || isRestoring}
      onPress={restoreBackup}
    />
  );
}
