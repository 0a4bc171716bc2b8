import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import IconTile from "../../components/IconTile";
import ProgressBar from "../../components/ProgressBar";
import { colors } from "../../theme";
import styles from "./BackupStatusCard.styles";

const APPEARANCES = {
  none: { icon: "cloud-outline", tone: "neutral" },
  planRequired: { icon: "pause-circle-outline", tone: "accent" },
  failed: { icon: "alert-circle-outline", tone: "danger" },
  queued: { icon: "cloud-offline-outline", tone: "neutral" },
  uploading: { icon: "cloud-upload-outline", tone: "accent" },
  outdated: { icon: "time-outline", tone: "accent" },
  complete: { icon: "cloud-done-outline", tone: "success" },
};

export default function BackupStatusCard({ summary }) {
  const { t } = useTranslation();
  const { phase, detail, lastCompletedText, progress } = summary;
  return (
    <Card isPadded style={styles.card}>
      <IconTile {...APPEARANCES[phase]} isLarge />
      <AppText variant="heading" aria-live="polite" isCentered style={styles.title}>
        {t(`backup.phases.${phase}`)}
      </AppText>
      {detail ? (
        <AppText isMuted isCentered isTabular>
          {detail}
        </AppText>
      ) : null}
      {progress !== null && (
        <ProgressBar
          progress={progress}
          label={t("backup.progressLabel")}
          color={phase === "failed" ? colors.danger : colors.accent}
          style={styles.progress}
        />
      )}
      {lastCompletedText ? (
        <AppText variant="secondary" isMuted isCentered>
          {lastCompletedText}
        </AppText>
      ) : null}
    </Card>
  );
}
