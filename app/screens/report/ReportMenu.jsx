import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import ActionSheet from "../../components/ActionSheet";
import PromptSheet from "../../components/PromptSheet";
import { TEXT_LIMITS } from "../../domain/textLimits";
import useAccountContext from "../../hooks/useAccountContext";
import usePlanGate from "../../hooks/usePlanGate";
import useReportAccess from "../../hooks/useReportAccess";
import useServices from "../../hooks/useServices";
import { duplicateReport } from "../../media/duplicateReport";
import { showToast } from "../../stores/showToast";
import useReportDeletion from "./useReportDeletion";

export default function ReportMenu({ report, visible, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccountContext();
  const { fileSystem } = useServices();
  const { requireReportSlot } = usePlanGate();
  const { isOwner, isReadOnly } = useReportAccess(report.id);
  const { deleteOwnReport, discardReadOnlyCopy } = useReportDeletion(report);
  const [isNamingCopy, setIsNamingCopy] = useState(false);

  async function createCopy(title) {
    if (!requireReportSlot()) return false;
    try {
      const copy = await duplicateReport({ ...account, fileSystem }, report.id, title);
      navigation.replace("Report", { reportId: copy.report.id });
      if (copy.skippedCount > 0)
        showToast(t("reports.duplicateSkipped", { count: copy.skippedCount }));
      return true;
    } catch (error) {
      console.warn("Duplicating a report failed", error);
      showToast(t("common.saveFailed"), { tone: "danger" });
      return false;
    }
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        title={report.title}
        onClose={onClose}
        actions={[
          !isReadOnly && {
            icon: "create-outline",
            label: t("reports.editDetails"),
            onPress: () => navigation.navigate("ReportForm", { reportId: report.id }),
          },
          {
            icon: "repeat-outline",
            label: t("reports.reinspect"),
            subtitle: t("reports.source.earlierHint"),
            onPress: () =>
              requireReportSlot() &&
              navigation.navigate("ReportForm", { sourceReportId: report.id }),
          },
          {
            icon: "copy-outline",
            label: t("reports.duplicate"),
            subtitle: t("reports.duplicateHint"),
            onPress: () => setIsNamingCopy(requireReportSlot()),
          },
          isOwner && {
            icon: "trash-outline",
            label: t("reports.delete"),
            isDestructive: true,
            onPress: deleteOwnReport,
          },
          isReadOnly && {
            icon: "trash-outline",
            label: t("reports.discardCopy"),
            isDestructive: true,
            onPress: discardReadOnlyCopy,
          },
        ]}
      />
      <PromptSheet
        visible={isNamingCopy}
        title={t("reports.duplicate")}
        label={t("reports.fields.title")}
        initialValue={t("reports.copyTitle", { title: report.title })}
        maxLength={TEXT_LIMITS.reportTitle}
        submitLabel={t("reports.create")}
        onSubmit={createCopy}
        onClose={() => setIsNamingCopy(false)}
      />
    </>
  );
}
