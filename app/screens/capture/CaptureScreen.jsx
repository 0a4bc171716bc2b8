import { useState } from "react";
import { useTranslation } from "react-i18next";
import EmptyState from "../../components/EmptyState";
import LoadingView from "../../components/LoadingView";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import { getDefect } from "../../database/defects";
import { getReport } from "../../database/reports";
import { reports } from "../../database/schema/reportTables";
import useAccountContext from "../../hooks/useAccountContext";
import useCameraPermission from "../../hooks/useCameraPermission";
import useLiveQuery from "../../hooks/useLiveQuery";
import useReportAccess from "../../hooks/useReportAccess";
import useServices from "../../hooks/useServices";
import CaptureWorkspace from "./CaptureWorkspace";

export default function CaptureScreen({ route }) {
  const { reportId, itemId, description, defectId } = route.params;
  const { t } = useTranslation();
  const { system } = useServices();
  const { database } = useAccountContext();
  const report = useLiveQuery(getReport, [reportId], [reports]);
  const { isReadOnly } = useReportAccess(reportId);
  const permission = useCameraPermission();
  const [defect] = useState(() => (defectId ? getDefect(database, defectId) : null));

  function renderBlockingState() {
    if (!report || report.deletedAt) {
      return (
        <EmptyState
          icon="trash-outline"
          title={t("capture.deletedTitle")}
          message={t("capture.deletedMessage")}
        />
      );
    }
    if (isReadOnly) {
      return (
        <EmptyState
          icon="lock-closed-outline"
          title={t("capture.readOnlyTitle")}
          message={t("common.readOnly")}
        />
      );
    }
    if (permission === "denied") {
      return (
        <EmptyState
          icon="camera-outline"
          title={t("capture.permission.title")}
          message={t("capture.permission.message")}
          actionLabel={t("common.openSettings")}
          onAction={() => system.openSettings()}
        />
      );
    }
    return permission === "pending" ? <LoadingView /> : null;
  }

  const blockingState = renderBlockingState();
  if (blockingState) return <Screen header={<StackHeader isClose />}>{blockingState}</Screen>;
  return (
    <CaptureWorkspace report={report} itemId={itemId} description={description} defect={defect} />
  );
}
