import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import AqlForm from "../../components/aql/AqlForm";
import AqlHelpButton from "../../components/aql/AqlHelpButton";
import AqlVerdict from "../../components/aql/AqlVerdict";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import Screen from "../../components/Screen";
import TabHeader from "../../components/TabHeader";
import { saveCalculation } from "../../database/findings";
import { DEFAULT_SAMPLING, ZERO_COUNTS, isSameSampling, sumCounts } from "../../domain/aql";
import useFindingsGuard from "../../hooks/useFindingsGuard";
import useSamplingForm from "../../hooks/useSamplingForm";
import useWrite from "../../hooks/useWrite";
import { showConfirmDialog } from "../../stores/dialogStore";
import { showToast } from "../../stores/showToast";
import ReportPickerSheet from "./ReportPickerSheet";

export default function AqlCalculatorScreen({ navigation }) {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const confirmFindingsChange = useFindingsGuard();
  const form = useSamplingForm(DEFAULT_SAMPLING);
  const [counts, setCounts] = useState(ZERO_COUNTS);
  const [isPickingReport, setIsPickingReport] = useState(false);
  const isPristine = Object.keys(form.edits).length === 0 && sumCounts(counts) === 0;

  function changeCount(defectClass, step) {
    setCounts((current) => ({ ...current, [defectClass]: current[defectClass] + step }));
  }

  function resetCalculator() {
    form.setEdits({});
    setCounts(ZERO_COUNTS);
    showToast(t("aql.wasReset"), {
      actionLabel: t("common.undo"),
      onAction: () => {
        form.setEdits(form.edits);
        setCounts(counts);
      },
    });
  }

  function openReportPicker() {
    Keyboard.dismiss();
    setIsPickingReport(true);
  }

  async function confirmReplacement({ sampling }) {
    if (!sampling || isSameSampling(sampling, form.sampling)) return true;
    return showConfirmDialog({
      title: t("aql.replaceTitle"),
      message: t("aql.replaceMessage", sampling),
      confirmLabel: t("aql.replace"),
    });
  }

  async function saveToReport(report) {
    setIsPickingReport(false);
    if (!(await confirmReplacement(report)) || !(await confirmFindingsChange(report.id))) return;
    if (!runWrite(saveCalculation, report.id, { sampling: form.sampling, counts })) return;
    // The defects now belong to that report, and must not follow the plan into the next one.
    setCounts(ZERO_COUNTS);
    showToast(t("aql.saved"), { tone: "success" });
    navigation.navigate("ReportAql", { reportId: report.id });
  }

  const headerControls = (
    <>
      <IconButton
        icon="refresh-outline"
        label={t("aql.reset")}
        disabled={isPristine}
        onPress={resetCalculator}
      />
      <AqlHelpButton />
    </>
  );

  return (
    <Screen
      header={<TabHeader title={t("aql.title")} right={headerControls} />}
      footer={
        <>
          <AqlVerdict sampling={form.sampling} counts={counts} />
          <Button
            label={t("aql.saveToReport")}
            disabled={!form.sampling}
            onPress={openReportPicker}
          />
        </>
      }
    >
      <AqlForm
        form={form}
        counts={counts}
        onIncrement={(defectClass) => changeCount(defectClass, 1)}
        onDecrement={(defectClass) => changeCount(defectClass, -1)}
      />
      {isPickingReport && (
        <ReportPickerSheet onSelect={saveToReport} onClose={() => setIsPickingReport(false)} />
      )}
    </Screen>
  );
}
