import { useState } from "react";
import { useTranslation } from "react-i18next";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import GroupSyncSummary from "../../components/GroupSyncSummary";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { FINDINGS_TABLES, getReportFindings } from "../../database/findings";
import { getReport } from "../../database/reports";
import { defects, items, photos, reports } from "../../database/schema/reportTables";
import { listMissingShots } from "../../database/shotLists";
import useLiveQuery from "../../hooks/useLiveQuery";
import useReportAccess from "../../hooks/useReportAccess";
import ConfirmResultSheet from "./ConfirmResultSheet";
import CountsCard from "./CountsCard";
import OpenPoints from "./OpenPoints";
import RemarksSection from "./RemarksSection";
import ResultStatus from "./ResultStatus";
import SignatureSection from "./SignatureSection";

export default function ResultScreen({ navigation, route }) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const { isOwner, isReadOnly } = useReportAccess(reportId);
  const report = useLiveQuery(getReport, [reportId], [reports]);
  const findings = useLiveQuery(getReportFindings, [reportId], FINDINGS_TABLES);
  const missingShots = useLiveQuery(listMissingShots, [reportId], [items, photos, defects]);
  const [isConfirming, setIsConfirming] = useState(false);
  const canConfirm = isOwner && findings.result !== null && !findings.isForcedFail;
  const isPending = findings.result === "pending";

  const openConfirmation = () => setIsConfirming(true);
  const openReportScreen = (name) => navigation.navigate(name, { reportId }, { pop: true });

  const footer =
    canConfirm && isPending ? (
      <Button label={t("result.confirm.action")} onPress={openConfirmation} />
    ) : (
      <Button label={t("result.export")} onPress={() => openReportScreen("Export")} />
    );

  return (
    <Screen
      header={<StackHeader title={t("result.title")} subtitle={report.title} />}
      footer={footer}
    >
      {isReadOnly && <Banner icon="lock-closed" message={t("common.readOnly")} />}
      <ResultStatus findings={findings} isOwner={isOwner} />
      {canConfirm && !isPending && (
        <Button
          variant="secondary"
          isCompact
          label={t("result.confirm.change")}
          onPress={openConfirmation}
        />
      )}
      <CountsCard
        findings={findings}
        onOpenDefects={() => openReportScreen("Defects")}
        onOpenSampling={() => openReportScreen("ReportAql")}
      />
      <OpenPoints
        outOfTolerance={findings.outOfTolerance}
        missingShots={missingShots}
        onOpenItem={(itemId) => navigation.navigate("Item", { itemId })}
      />
      <GroupSyncSummary reportId={reportId} />
      <RemarksSection reportId={reportId} remarks={findings.remarks} isOwner={isOwner} />
      <SignatureSection report={report} findings={findings} isOwner={isOwner} />
      <ConfirmResultSheet
        visible={isConfirming && canConfirm}
        reportId={reportId}
        findings={findings}
        missingShots={missingShots}
        onClose={() => setIsConfirming(false)}
      />
    </Screen>
  );
}
