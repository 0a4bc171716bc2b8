import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Banner from "../../components/Banner";
import Button from "../../components/Button";
import styles from "./ExportFooter.styles";
import ExportProgress from "./ExportProgress";

/** Failures that another photo quality resolves, and a retry does not. */
const SIZE_ERROR_CODES = ["zipTooLarge", "wordTooLarge", "emailSizeUnreachable"];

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
    return <ExportProgress progress={run.progress} onCancel={onCancel} />;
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
