import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import AppText from "../../components/AppText";
import { DEFECT_CLASS_TONES } from "../../components/DefectClassBadge";
import EmptyState from "../../components/EmptyState";
import IconButton from "../../components/IconButton";
import Touchable from "../../components/Touchable";
import { colors, spacing, tones } from "../../theme";
import CameraPreview from "./CameraPreview";
import styles from "./Viewfinder.styles";

/** iOS crops a photo to the preview, so the preview has the sensor's shape. */
const ASPECT_RATIO = 3 / 4;

/** expo-camera's zoom is a share of the device's range, so the magnification is unknown. */
const ZOOM_STEP = 0.25;

/** The live picture, with `header` at its top and `footer` beside the buttons at its bottom. */
export default function Viewfinder({
  session,
  isCameraMounted,
  flashMode,
  defectDraft,
  recorder,
  isLocked,
  header,
  footer,
  onBarcodeScanned,
  onOpenOptions,
}) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { mountKey, status } = useStore(session.store);
  const [zoom, setZoom] = useState(0);
  const zoomPercent = Math.round(zoom * 100);
  const zoomLabel = zoomPercent === 0 ? "1×" : `+${zoomPercent}%`;
  const defectTone = tones[DEFECT_CLASS_TONES[defectDraft?.defectClass] ?? "accent"];

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setZoom((current) => Math.min(1, Math.max(0, current + Math.log2(scaleChange) * ZOOM_STEP))),
    );

  return (
    <View style={[styles.area, { height: (width - 2 * spacing.sm) / ASPECT_RATIO }]}>
      <GestureDetector gesture={pinchGesture}>
        <View collapsable={false} style={[styles.frame, { aspectRatio: ASPECT_RATIO }]}>
          {isCameraMounted && (
            <CameraPreview
              key={mountKey}
              session={session}
              flashMode={flashMode}
              zoom={zoom}
              onBarcodeScanned={onBarcodeScanned}
            />
          )}
          {status === "failed" && (
            <EmptyState
              icon="videocam-off-outline"
              tone="danger"
              title={t("capture.unavailable.title")}
              message={t("capture.unavailable.message")}
              actionLabel={t("common.retry")}
              onAction={() => session.restart()}
              style={[StyleSheet.absoluteFill, styles.failure]}
            />
          )}
          {defectDraft ? (
            <View style={[styles.defectFrame, { borderColor: defectTone.color }]} />
          ) : null}
        </View>
      </GestureDetector>
      {status !== "failed" && (
        <View style={styles.overlay}>
          {header}
          <View style={styles.controls}>
            <View style={styles.footer}>{footer}</View>
            {recorder ? (
              <IconButton
                icon={recorder.isSoundOn ? "mic" : "mic-off-outline"}
                label={t("capture.sound")}
                accessibilityRole="switch"
                aria-checked={recorder.isSoundOn}
                disabled={isLocked}
                onPress={() => recorder.setIsSoundOn(!recorder.isSoundOn)}
                style={styles.button}
              />
            ) : null}
            <Touchable
              accessibilityLabel={t("capture.zoom", { zoom: zoomLabel })}
              onPress={() => setZoom(zoomPercent === 0 ? ZOOM_STEP : 0)}
              style={[styles.button, styles.zoomButton]}
            >
              <AppText variant="control" color={colors.accent} isTabular>
                {zoomLabel}
              </AppText>
            </Touchable>
            <IconButton
              icon="options-outline"
              label={t("capture.options.title")}
              disabled={isLocked}
              onPress={onOpenOptions}
              style={styles.button}
            />
          </View>
        </View>
      )}
    </View>
  );
}
