import { useTranslation } from "react-i18next";
import Card from "../../components/Card";
import EmptyState from "../../components/EmptyState";
import Sheet from "../../components/Sheet";
import { listExportJobs } from "../../database/exportJobs";
import { exportJobs } from "../../database/schema/exportTables";
import useLiveQuery from "../../hooks/useLiveQuery";
import ExportJobRow from "./ExportJobRow";

export default function ExportHistorySheet({ reportId, onSelect, onClose }) {
  const { t } = useTranslation();
  const jobs = useLiveQuery(listExportJobs, [reportId], [exportJobs]);

  function selectJob(job) {
    onClose();
    onSelect(job);
  }

  return (
    <Sheet visible title={t("exporting.history")} onClose={onClose}>
      {jobs.length > 0 ? (
        <Card>
          {jobs.map((job) => (
            <ExportJobRow key={job.id} job={job} onPress={() => selectJob(job)} />
          ))}
        </Card>
      ) : (
        <EmptyState
          icon="time-outline"
          title={t("exporting.noHistoryTitle")}
          message={t("exporting.noHistoryMessage")}
        />
      )}
    </Sheet>
  );
}
