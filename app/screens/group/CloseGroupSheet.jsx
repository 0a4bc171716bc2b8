import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import GroupSyncSummary from "../../components/GroupSyncSummary";
import Sheet from "../../components/Sheet";

export default function CloseGroupSheet({ visible, reportId, onConfirm, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible={visible}
      title={t("group.close.title")}
      onClose={onClose}
      footer={
        <>
          <Button variant="danger" label={t("group.close.action")} onPress={onConfirm} />
          <Button variant="quiet" label={t("group.close.cancel")} onPress={onClose} />
        </>
      }
    >
      <AppText isMuted>{t("group.close.message")}</AppText>
      <GroupSyncSummary reportId={reportId} />
    </Sheet>
  );
}
