import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import CloudQualityRow from "../../components/backup/CloudQualityRow";
import RestoreRow from "../../components/backup/RestoreRow";
import Card from "../../components/Card";
import ListRow from "../../components/ListRow";
import ProgressBar from "../../components/ProgressBar";
import Section from "../../components/Section";
import useBackupSummary from "../../hooks/useBackupSummary";
import useStartBackup from "../../hooks/useStartBackup";
import useSyncEngine from "../../hooks/useSyncEngine";
import { colors } from "../../theme";
import styles from "./CloudSection.styles";

export default function CloudSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const engine = useSyncEngine();
  const startBackup = useStartBackup();
  const { phase, detail, lastCompletedText, progress } = useBackupSummary();
  const phaseText = t(`backup.phases.${phase}`);

  return (
    <Section title={t("backup.cloud")}>
      <Card>
        <ListRow
          icon={phase === "complete" ? "cloud-done-outline" : "cloud-upload-outline"}
          title={t("backup.backUpNow")}
          subtitle={detail ?? phaseText}
          hasChevron={false}
          disabled={!engine}
          onPress={startBackup}
        >
          {progress !== null && (
            <ProgressBar
              progress={progress}
              label={t("backup.progressLabel")}
              color={phase === "failed" ? colors.danger : colors.accent}
              style={styles.progress}
            />
          )}
        </ListRow>
        {phase !== "none" && (
          <ListRow
            icon="options-outline"
            title={t("backup.manage")}
            subtitle={["failed", "queued"].includes(phase) ? phaseText : lastCompletedText}
            onPress={() => navigation.navigate("Backup")}
          />
        )}
        <RestoreRow />
        <CloudQualityRow />
      </Card>
    </Section>
  );
}
