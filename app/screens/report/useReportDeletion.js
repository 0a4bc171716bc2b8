import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { deleteReport, restoreReport } from "../../database/reports";
import usePlanGate from "../../hooks/usePlanGate";
import useReportAccess from "../../hooks/useReportAccess";
import useScopeStatus from "../../hooks/useScopeStatus";
import useSyncEngine from "../../hooks/useSyncEngine";
import useWrite from "../../hooks/useWrite";
import { showConfirmDialog } from "../../stores/dialogStore";
import { showToast } from "../../stores/showToast";

export default function useReportDeletion(report) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runWrite = useWrite();
  const syncEngine = useSyncEngine();
  const scopeStatus = useScopeStatus(report.id);
  const { group } = useReportAccess(report.id);
  const { requireReportSlot } = usePlanGate();

  function confirmGroupClosing() {
    return showConfirmDialog({
      title: t("reports.deleteGroupTitle"),
      message: t("reports.deleteGroupMessage"),
      confirmLabel: t("reports.delete"),
      isDestructive: true,
    });
  }

  /** Moves the report to Recently deleted. Only closing its group cannot be undone. */
  async function deleteOwnReport() {
    if (group?.state === "active" && !(await confirmGroupClosing())) return;
    if (!runWrite(deleteReport, report.id)) return;
    navigation.popToTop();
    showToast(t("reports.deleted"), {
      actionLabel: t("common.undo"),
      onAction: () => requireReportSlot() && runWrite(restoreReport, report.id),
    });
  }

  /** Removes a former member's copy from this phone permanently. */
  async function discardReadOnlyCopy() {
    const count = scopeStatus?.unsentFileCount ?? 0;
    const isConfirmed = await showConfirmDialog({
      title: t("reports.discardCopyTitle"),
      message:
        count > 0 ? t("reports.discardCopyUnsent", { count }) : t("reports.discardCopyMessage"),
      confirmLabel: t("reports.discardCopy"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.popToTop();
    try {
      await syncEngine.discardReportCopy(report.id);
    } catch (error) {
      console.warn("Discarding a report copy failed", error);
      showToast(t("common.saveFailed"), { tone: "danger" });
    }
  }

  return { deleteOwnReport, discardReadOnlyCopy };
}
