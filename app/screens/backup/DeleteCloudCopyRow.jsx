import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import ListRow from "../../components/ListRow";
import useCloudAction from "../../hooks/useCloudAction";
import useSyncEngine from "../../hooks/useSyncEngine";
import { showConfirmDialog } from "../../stores/dialogStore";
import { showToast } from "../../stores/showToast";
import { colors } from "../../theme";

export default function DeleteCloudCopyRow() {
  const { t } = useTranslation();
  const engine = useSyncEngine();

  const [deleteCloudCopy, isDeleting] = useCloudAction(async () => {
    const wouldLoseData = await engine.hasCloudOnlyData();
    const isConfirmed = await showConfirmDialog({
      title: t(wouldLoseData ? "backup.deleting.cloudOnlyTitle" : "backup.deleting.title"),
      message: t(wouldLoseData ? "backup.deleting.cloudOnlyMessage" : "backup.deleting.message"),
      confirmLabel: t(wouldLoseData ? "backup.deleting.cloudOnlyConfirm" : "common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await engine.deleteCloudCopy();
    showToast(t("backup.deleting.done"), { tone: "success" });
  });

  return (
    <ListRow
      icon="trash-outline"
      title={t("backup.deleting.action")}
      subtitle={t("backup.deleting.hint")}
      right={isDeleting ? <ActivityIndicator color={colors.danger} /> : null}
      isDestructive
      disabled={isDeleting}
      onPress={deleteCloudCopy}
    />
  );
}
