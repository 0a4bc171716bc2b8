import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { DEFECT_CLASS_TONES } from "../../components/DefectClassBadge";
import EmptyState from "../../components/EmptyState";
import { spacing, tones } from "../../theme";
import { clamp } from "../../utils/clamp";
import CameraFeed from "./CameraFeed";
import styles from "./Viewfinder.styles";
import ViewfinderControls from "./ViewfinderControls";

/** iOS crops a photo to the preview, so the preview keeps the sensor's shape on a short screen. */
const ASPECT_RATIO = 3 / 4;

/** expo-camera's zoom is a share of the device's range, so the magnification is unknown. */
const ZOOM_STEP = 0.25;

/** The live picture, with `header` at its top and `footer` among the controls at its bottom. */
export default function Viewfinder({
  session,
  isCameraMounted,
  flashMode,
  defectDraft,
  header,
  footer,
  onBarcodeScanned,
  ...controlProps
}) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const { mountKey, status } = useStore(session.store);
  const [zoom, setZoom] = useState(0);
  const defectTone = tones[DEFECT_CLASS_TONES[defectDraft?.defectClass] ?? "accent"];

  const pinchGesture = Gesture.Pinch()
    .withTestId("viewfinder-pinch")
    .runOnJS(true)
    .onChange(({ scaleChange }) =>
      setZoom((current) => clamp(current + Math.log2(scaleChange) * ZOOM_STEP, 0, 1)),
    );

  return (
    <GestureDetector gesture={pinchGesture}>
      <View
        collapsable={false}
        style={[styles.frame, { height: (width - 2 * spacing.sm) / ASPECT_RATIO }]}
      >
        <View style={[styles.picture, { aspectRatio: ASPECT_RATIO }]}>
          {isCameraMounted && (
            <CameraFeed
              key={mountKey}
              session={session}
              flashMode={flashMode}
              zoom={zoom}
              onBarcodeScanned={onBarcodeScanned}
            />
          )}
        </View>
        {defectDraft ? (
          <View
            style={[
              StyleSheet.absoluteFill,
              styles.defectBorder,
              { borderColor: defectTone.color },
            ]}
          />
        ) : null}
        {status === "failed" ? (
          <EmptyState
            icon="videocam-off-outline"
            tone="danger"
            title={t("capture.unavailable.title")}
            message={t("capture.unavailable.message")}
            actionLabel={t("common.retry")}
            onAction={() => session.restart()}
            style={[StyleSheet.absoluteFill, styles.failure]}
          />
        ) : (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            {header}
            <ViewfinderControls
              zoom={zoom}
              onToggleZoom={() => setZoom(zoom === 0 ? ZOOM_STEP : 0)}
              {...controlProps}
            >
              {footer}
            </ViewfinderControls>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}
