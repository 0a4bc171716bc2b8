import { useNavigation } from "@react-navigation/native";
import { isFuture } from "date-fns/isFuture";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import Sheet from "../../components/Sheet";
import { deleteExport, getExportFile } from "../../export/exportFiles";
import useAccountContext from "../../hooks/useAccountContext";
import useFormatters from "../../hooks/useFormatters";
import usePlanGate from "../../hooks/usePlanGate";
import useServices from "../../hooks/useServices";
import { showConfirmDialog } from "../../stores/dialogStore";
import { showToast } from "../../stores/showToast";
import ExportJobRow from "./ExportJobRow";

/** Enough to recognize the text, however long it is. */
const MAX_LISTED_CHARACTERS = 12;

/**
 * What to do with an exported file. `skippedNames` and `unsupportedCharacters` are given only for
 * one that just finished.
 */
export default function ExportFileSheet({ job, skippedNames, unsupportedCharacters, onClose }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const account = useAccountContext();
  const services = useServices();
  const { requirePro } = usePlanGate();
  const file = getExportFile(account.mediaStorage, job);
  const isNew = skippedNames !== undefined;
  const hasActiveLink = job.shareLink !== null && isFuture(job.shareLink.expiresAt);

  async function runFileAction(action) {
    try {
      await action();
    } catch (error) {
      console.warn(`An action on export ${job.id} failed`, error);
      showToast(t("exporting.errors.fileAction"), { tone: "danger" });
    }
  }

  function openShareLink() {
    onClose();
    // An existing link stays reachable without Pro, so that it can be revoked.
    if (hasActiveLink || requirePro("qrSharing", openShareLink))
      navigation.navigate("ShareLink", { exportJobId: job.id });
  }

  async function deleteFile() {
    const isConfirmed = await showConfirmDialog({
      title: t("exporting.deleteTitle"),
      message: t(hasActiveLink ? "exporting.deleteLinkedMessage" : "exporting.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteExport({ ...account, services }, job);
    onClose();
  }

  return (
    <Sheet
      visible
      title={t(isNew ? "exporting.ready" : "exporting.earlierFile")}
      onClose={onClose}
      footer={
        <Button
          icon="share-outline"
          label={t("common.share")}
          onPress={() => runFileAction(() => services.sharing.shareFile(file))}
        />
      }
    >
      <Card>
        <ExportJobRow job={job} />
      </Card>
      {unsupportedCharacters?.length > 0 && (
        <Banner
          tone="danger"
          message={t("exporting.unsupportedCharacters", {
            characters: unsupportedCharacters.slice(0, MAX_LISTED_CHARACTERS).join(" "),
          })}
        />
      )}
      {skippedNames?.length > 0 && (
        <>
          <Banner tone="accent" message={t("exporting.skipped", { count: skippedNames.length })} />
          <AppText variant="secondary" isMuted selectable>
            {skippedNames.join("\n")}
          </AppText>
        </>
      )}
      <Card>
        {job.format === "pdf" && !job.isZip && (
          <ListRow
            icon="print-outline"
            title={t("exporting.preview")}
            onPress={() => runFileAction(() => services.printing.previewPdf(file.uri))}
          />
        )}
        <ListRow
          icon="qr-code-outline"
          title={t("exporting.shareByQr")}
          subtitle={
            hasActiveLink
              ? t("exporting.linkActiveUntil", { date: formatDateTime(job.shareLink.expiresAt) })
              : t("exporting.shareByQrHint")
          }
          onPress={openShareLink}
        />
        {!isNew && (
          <ListRow
            icon="trash-outline"
            title={t("exporting.deleteFile")}
            isDestructive
            onPress={() => runFileAction(deleteFile)}
          />
        )}
      </Card>
    </Sheet>
  );
}
