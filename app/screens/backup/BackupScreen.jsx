import { useTranslation } from "react-i18next";
import CloudQualityRow from "../../components/backup/CloudQualityRow";
import RestoreRow from "../../components/backup/RestoreRow";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import Screen from "../../components/Screen";
import StackHeader from "../../components/StackHeader";
import Section from "../../components/Section";
import SwitchRow from "../../components/SwitchRow";
import useBackupSummary from "../../hooks/useBackupSummary";
import useErrorMessage from "../../hooks/useErrorMessage";
import useStartBackup from "../../hooks/useStartBackup";
import useSyncEngine from "../../hooks/useSyncEngine";
import useSyncRetry from "../../hooks/useSyncRetry";
import useWrite from "../../hooks/useWrite";
import { useSyncStore } from "../../stores/syncStore";
import BackupStatusCard from "./BackupStatusCard";
import DeleteCloudCopyRow from "./DeleteCloudCopyRow";
import UnsentReportList from "./UnsentReportList";

export default function BackupScreen() {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const runWrite = useWrite();
  const getErrorMessage = useErrorMessage();
  const startBackup = useStartBackup();
  const retrySync = useSyncRetry();
  const summary = useBackupSummary();
  const backupState = useSyncStore((state) => state.backupState);

  return (
    <Screen
      header={<StackHeader title={t("backup.title")} />}
      footer={
        <Button
          icon="cloud-upload"
          label={t("backup.backUpNow")}
          disabled={!engine}
          onPress={startBackup}
        />
      }
    >
      <BackupStatusCard summary={summary} />
      {summary.failureCode ? (
        <Banner
          tone="danger"
          message={getErrorMessage({ code: summary.failureCode })}
          actionLabel={t("common.retry")}
          onAction={retrySync}
        />
      ) : null}
      <UnsentReportList reports={summary.unsentReports} />
      <Section title={t("backup.settings")}>
        <Card>
          {backupState && (
            <SwitchRow
              icon="sync-outline"
              title={t("backup.automatic")}
              subtitle={t(backupState.isAutomatic ? "backup.automaticOn" : "backup.automaticOff")}
              value={backupState.isAutomatic}
              onValueChange={(value) => runWrite(() => engine.setAutomaticBackup(value))}
            />
          )}
          <CloudQualityRow />
        </Card>
      </Section>
      <Section title={t("backup.cloudCopy")}>
        <Card>
          <RestoreRow />
          {summary.phase !== "none" && <DeleteCloudCopyRow />}
        </Card>
      </Section>
    </Screen>
  );
}
