import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "../../components/IconButton";
import SegmentedControl from "../../components/SegmentedControl";
import Touchable from "../../components/Touchable";
import RecordingTimer from "./RecordingTimer";
import styles from "./CaptureHeader.styles";
import CaptureNotice from "./CaptureNotice";

const FLASH_ICONS = {
  off: "flash-off-outline",
  auto: "flash-outline",
  on: "flash",
  torch: "flashlight",
};
const PHOTO_FLASH_MODES = ["off", "auto", "on", "torch"];
const VIDEO_FLASH_MODES = ["off", "torch"];

/** Close, flash, the photo/video toggle and the record button. A notice takes their place. */
export default function CaptureHeader({
  notice,
  isVideoMode,
  isBusy,
  recordingStartedAt,
  flashMode,
  onFlashModeChange,
  onModeChange,
  onToggleRecording,
  onDismissNotice,
  onClose,
}) {
  const { t } = useTranslation();
  const isRecording = recordingStartedAt !== null;
  const flashModes = isVideoMode ? VIDEO_FLASH_MODES : PHOTO_FLASH_MODES;
  const flashIndex = Math.max(0, flashModes.indexOf(flashMode));
  const shownFlashMode = flashModes[flashIndex];

  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      {notice ? (
        <CaptureNotice notice={notice} onDismiss={onDismissNotice} />
      ) : (
        <>
          <IconButton
            icon={FLASH_ICONS[shownFlashMode]}
            label={t(`capture.flash.${shownFlashMode}`)}
            isActive={shownFlashMode !== "off"}
            onPress={() => onFlashModeChange(flashModes[(flashIndex + 1) % flashModes.length])}
          />
          {isRecording ? (
            <RecordingTimer startedAt={recordingStartedAt} />
          ) : (
            <SegmentedControl
              label={t("capture.mode.label")}
              options={[
                { value: "picture", label: t("capture.mode.photo") },
                { value: "video", label: t("capture.mode.video") },
              ]}
              value={isVideoMode ? "video" : "picture"}
              onChange={(mode) => !isBusy && onModeChange(mode)}
              style={styles.modes}
            />
          )}
          <Touchable
            accessibilityLabel={t(isRecording ? "capture.stopRecording" : "capture.recordVideo")}
            onPress={onToggleRecording}
            style={styles.recordButton}
          >
            <View style={[styles.recordMark, isRecording && styles.stopMark]} />
          </Touchable>
        </>
      )}
    </View>
  );
}
