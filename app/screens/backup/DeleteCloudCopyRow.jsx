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
    const cloudOnlyData = await engine.findCloudOnlyData();
    const textKey = cloudOnlyData ? `backup.deleting.${cloudOnlyData}` : "backup.deleting";
    const isConfirmed = await showConfirmDialog({
      title: t(`${textKey}.title`),
      message: t(`${textKey}.message`),
      confirmLabel: t(cloudOnlyData ? "backup.deleting.cloudOnlyConfirm" : "common.delete"),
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
