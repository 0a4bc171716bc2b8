import { useKeepAwake } from "expo-keep-awake";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Card from "../../components/Card";
import ProgressBar from "../../components/ProgressBar";
import styles from "./ExportProgress.styles";

/** Shown while an export is building. `progress` is null until the first stage starts. */
export default function ExportProgress({ progress, onCancel }) {
  const { t } = useTranslation();
  // A phone that locks its screen suspends the app, and the export with it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const { stage, completedCount = 0, totalCount = 0 } = progress ?? {};
  const label = t(`exporting.stages.${totalCount > 0 ? stage : "starting"}`, {
    current: Math.min(completedCount + 1, totalCount),
    total: totalCount,
  });
  return (
    <Card isPadded style={styles.card}>
      <View style={styles.row}>
        <AppText variant="control" isTabular style={styles.label}>
          {label}
        </AppText>
        <Button variant="link" label={t("common.cancel")} onPress={onCancel} />
      </View>
      <ProgressBar label={label} progress={totalCount > 0 ? completedCount / totalCount : 0} />
    </Card>
  );
}
