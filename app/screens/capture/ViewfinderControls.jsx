import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import IconButton from "../../components/IconButton";
import Touchable from "../../components/Touchable";
import { colors } from "../../theme";
import styles from "./ViewfinderControls.styles";

/**
 * The row at the foot of the viewfinder: `children`, the sound switch (given a `recorder`), zoom and
 * options. While `isLocked` by a recording, only zoom remains.
 */
export default function ViewfinderControls({
  zoom,
  recorder,
  isLocked,
  onToggleZoom,
  onOpenOptions,
  children,
}) {
  const { t } = useTranslation();
  const zoomLabel = zoom === 0 ? "1×" : `+${Math.ceil(zoom * 100)}%`;

  return (
    <View style={styles.row}>
      <View style={styles.leading}>{!isLocked && children}</View>
      {recorder && !isLocked ? (
        <IconButton
          icon={recorder.isSoundOn ? "mic" : "mic-off-outline"}
          label={t("capture.sound")}
          accessibilityRole="switch"
          aria-checked={recorder.isSoundOn}
          onPress={() => recorder.setIsSoundOn(!recorder.isSoundOn)}
          style={styles.button}
        />
      ) : null}
      <Touchable
        accessibilityLabel={t("capture.zoom", { zoom: zoomLabel })}
        onPress={onToggleZoom}
        style={[styles.button, styles.zoomButton]}
      >
        <AppText variant="control" color={colors.accent} isTabular>
          {zoomLabel}
        </AppText>
      </Touchable>
      {!isLocked && (
        <IconButton
          icon="options-outline"
          label={t("capture.options.title")}
          onPress={onOpenOptions}
          style={styles.button}
        />
      )}
    </View>
  );
}
