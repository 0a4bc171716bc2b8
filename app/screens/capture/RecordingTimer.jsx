import { useKeepAwake } from "expo-keep-awake";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import { formatDuration } from "../../i18n/createFormatters";
import styles from "./RecordingTimer.styles";

const TICK_INTERVAL_MS = 250;

export default function RecordingTimer({ startedAt }) {
  const { t } = useTranslation();
  const [duration, setDuration] = useState(() => formatDuration(Date.now() - startedAt));

  // The screen's timeout would otherwise end a long recording.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  useEffect(() => {
    const timer = setInterval(
      () => setDuration(formatDuration(Date.now() - startedAt)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [startedAt]);

  return (
    <View
      accessible
      accessibilityRole="timer"
      accessibilityLabel={t("capture.recording", { duration })}
      style={styles.timer}
    >
      <View style={styles.dot} />
      <AppText variant="rowTitle" isTabular>
        {duration}
      </AppText>
    </View>
  );
}
