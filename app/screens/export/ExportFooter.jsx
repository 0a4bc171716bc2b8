import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ProgressBar from "../../components/ProgressBar";
import styles from "./ExportFooter.styles";

/** Failures that another photo quality resolves, and a retry does not. */
const SIZE_ERROR_CODES = ["zipTooLarge", "emailSizeUnreachable"];

export default function ExportFooter({
  run,
  onGenerate,
  onZip,
  onCancel,
  onRetry,
  onChooseQuality,
}) {
  const { t } = useTranslation();

  if (run.status === "building") {
    const { stage = "starting", completedCount = 0, totalCount = 0 } = run.progress ?? {};
    const label = t(`exporting.stages.${totalCount > 0 ? stage : "starting"}`, {
      current: Math.min(completedCount + 1, totalCount),
      total: totalCount,
    });
    return (
      <Card isPadded style={styles.progressCard}>
        <View style={styles.row}>
          <AppText variant="control" isTabular style={styles.wide}>
            {label}
          </AppText>
          <Button variant="link" label={t("common.cancel")} onPress={onCancel} />
        </View>
        <ProgressBar label={label} progress={totalCount > 0 ? completedCount / totalCount : 0} />
      </Card>
    );
  }

  const isSizeError = SIZE_ERROR_CODES.includes(run.error?.code);
  return (
    <>
      {run.status === "failed" && (
        <Banner
          tone="danger"
          message={t([`exporting.errors.${run.error.code}`, "exporting.errors.unknown"])}
          actionLabel={isSizeError ? t("exporting.change") : t("common.retry")}
          onAction={isSizeError ? onChooseQuality : onRetry}
        />
      )}
      <View style={styles.row}>
        <Button
          variant="secondary"
          icon="archive-outline"
          label={t("exporting.zip")}
          onPress={onZip}
        />
        <Button label={t("exporting.generate")} onPress={onGenerate} style={styles.wide} />
      </View>
    </>
  );
}
