import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import AqlForm from "../../components/aql/AqlForm";
import AqlHelpButton from "../../components/aql/AqlHelpButton";
import AqlVerdict from "../../components/aql/AqlVerdict";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { addTallies, countTallies, removeLatestTally } from "../../database/defects";
import { getReportStatus, saveSampling } from "../../database/findings";
import { getReport } from "../../database/reports";
import { defects, reports } from "../../database/schema/reportTables";
import { DEFAULT_SAMPLING, isSameSampling, sumCounts } from "../../domain/aql";
import useDiscardGuard from "../../hooks/useDiscardGuard";
import useFindingsGuard from "../../hooks/useFindingsGuard";
import useLiveQuery from "../../hooks/useLiveQuery";
import useReportAccess from "../../hooks/useReportAccess";
import useSamplingForm from "../../hooks/useSamplingForm";
import useWrite from "../../hooks/useWrite";
import { showToast } from "../../stores/showToast";

export default function ReportAqlScreen({ navigation, route }) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const runWrite = useWrite();
  const confirmFindingsChange = useFindingsGuard(reportId);
  const { isReadOnly } = useReportAccess(reportId);
  const report = useLiveQuery(getReport, [reportId], [reports]);
  const { counts } = useLiveQuery(getReportStatus, [reportId], [reports, defects]);
  const tallyCounts = useLiveQuery(countTallies, [reportId], [defects]);
  const form = useSamplingForm(
    report.sampling ?? {
      ...DEFAULT_SAMPLING,
      lotSize: report.packedQuantity ?? report.orderedQuantity,
    },
  );
  const isSaved = isSameSampling(report.sampling, form.sampling);
  useDiscardGuard(!isSaved && Object.keys(form.edits).length > 0);

  async function changeFindings(write, ...parameters) {
    return (await confirmFindingsChange()) && runWrite(write, reportId, ...parameters);
  }

  async function savePlan() {
    if (!(await changeFindings(saveSampling, form.sampling))) return;
    form.setEdits({});
    showToast(t("aql.saved"), { tone: "success" });
  }

  async function removePlan() {
    if (!(await changeFindings(saveSampling, null))) return;
    form.setEdits({});
    showToast(t("aql.planRemoved"), {
      actionLabel: t("common.undo"),
      onAction: () => changeFindings(saveSampling, report.sampling),
    });
  }

  const mainButton =
    report.sampling && isSaved ? (
      <Button
        label={t("aql.reviewResult")}
        onPress={() => navigation.navigate("Result", { reportId }, { pop: true })}
      />
    ) : (
      <Button label={t("aql.saveToReport")} disabled={!form.sampling} onPress={savePlan} />
    );

  return (
    <Screen
      header={
        <StackHeader
          title={t("aql.title")}
          subtitle={t("aql.standard")}
          right={<AqlHelpButton />}
        />
      }
      footer={
        <>
          <AqlVerdict sampling={form.sampling} counts={counts} />
          {!isReadOnly && mainButton}
        </>
      }
    >
      {isReadOnly && <Banner icon="lock-closed" message={t("common.readOnly")} />}
      <AqlForm
        form={form}
        counts={counts}
        removableCounts={tallyCounts}
        isReadOnly={isReadOnly}
        onIncrement={(defectClass) => changeFindings(addTallies, defectClass)}
        onDecrement={(defectClass) => changeFindings(removeLatestTally, defectClass)}
        onOpenDefects={() => navigation.navigate("Defects", { reportId }, { pop: true })}
      />
      {!isReadOnly && sumCounts(counts) > sumCounts(tallyCounts) && (
        <AppText variant="secondary" isMuted isCentered>
          {t("aql.recordedHint")}
        </AppText>
      )}
      {!isReadOnly && report.sampling ? (
        <Button variant="dangerLink" label={t("aql.removePlan")} onPress={removePlan} />
      ) : null}
    </Screen>
  );
}
