import { useTranslation } from "react-i18next";
import { ActivityIndicator, useWindowDimensions, View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import Touchable from "../../components/Touchable";
import { colors } from "../../theme";
import styles from "./ShutterBar.styles";

const TALL_SCREEN_HEIGHT = 800;

/** The last photo, the shutter, and the button that enters and leaves defect mode. */
export default function ShutterBar({
  lastPhoto,
  photoCount,
  isVideoMode,
  isRecording,
  isSaving,
  isLocked,
  isDefectMode,
  onShutter,
  onToggleDefectMode,
  onOpenGallery,
}) {
  const { t } = useTranslation();
  const isTallScreen = useWindowDimensions().height >= TALL_SCREEN_HEIGHT;
  const videoLabel = t(isRecording ? "capture.stopAndSave" : "capture.startRecording");

  return (
    <View style={[styles.bar, isTallScreen && styles.tallBar]}>
      <Touchable
        accessibilityLabel={t("capture.openGallery", { count: photoCount })}
        disabled={isLocked}
        onPress={onOpenGallery}
        style={styles.sideButton}
      >
        {lastPhoto ? (
          <PhotoThumbnail photo={lastPhoto} style={styles.thumbnail} />
        ) : (
          <Icon name="images-outline" color={colors.textMuted} />
        )}
        {photoCount > 0 && (
          <View style={styles.count}>
            <AppText variant="badge" color={colors.onAccent} isTabular>
              {photoCount}
            </AppText>
          </View>
        )}
      </Touchable>

      <Touchable
        accessibilityLabel={isVideoMode ? videoLabel : t("capture.takePhoto")}
        aria-busy={isSaving}
        onPress={onShutter}
        style={styles.shutter}
        pressedStyle={styles.pressedShutter}
      >
        <View
          style={[
            styles.shutterCore,
            isVideoMode && styles.videoCore,
            isRecording && styles.recordingCore,
          ]}
        >
          {isSaving && <ActivityIndicator color={colors.onAccent} />}
        </View>
      </Touchable>

      <Touchable
        accessibilityLabel={t(isDefectMode ? "common.done" : "capture.defect.enter")}
        disabled={isLocked}
        onPress={onToggleDefectMode}
        style={[styles.sideButton, isDefectMode && styles.activeSideButton]}
      >
        <Icon
          name={isDefectMode ? "checkmark" : "flag-outline"}
          size={20}
          color={isDefectMode ? colors.accent : colors.text}
        />
        <AppText variant="badge" color={isDefectMode ? colors.accent : colors.text}>
          {t(isDefectMode ? "common.done" : "capture.defect.enter")}
        </AppText>
      </Touchable>
    </View>
  );
}
