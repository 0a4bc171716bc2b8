import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { getDistance } from "../domain/editGeometry";
import useDragDraft from "../hooks/useDragDraft";
import { SIGNATURE_SIZE, drawSignature } from "../media/renderSignature";
import { documentColors } from "../theme";
import { clamp } from "../utils/clamp";
import AppText from "./AppText";
import DrawingCanvas from "./DrawingCanvas";
import styles from "./SignaturePad.styles";

// Closer points add nothing to the line, and a signature is stored and synced as its points.
const MIN_POINT_DISTANCE = 3;

/** A paper-colored box to sign in. Without `onChange` it only shows `strokes`. */
export default function SignaturePad({ strokes, onChange, style }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const scale = width / SIGNATURE_SIZE.width;

  function getSignaturePoint([x, y]) {
    return [
      Math.round(clamp(x / scale, 0, SIGNATURE_SIZE.width)),
      Math.round(clamp(y / scale, 0, SIGNATURE_SIZE.height)),
    ];
  }

  const { gesture, draft } = useDragDraft({
    testId: "signature",
    isEnabled: Boolean(onChange) && width > 0,
    createDraft: (point) => [getSignaturePoint(point)],
    updateDraft(stroke, viewPoint) {
      const point = getSignaturePoint(viewPoint);
      return getDistance(stroke.at(-1), point) < MIN_POINT_DISTANCE ? stroke : [...stroke, point];
    },
    onRelease: (stroke) => onChange([...strokes, stroke]),
  });
  const visibleStrokes = draft ? [...strokes, draft] : strokes;

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={t("editor.signature.label")}
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.pad, style]}
      >
        {onChange ? <View style={styles.baseline} /> : null}
        {onChange && visibleStrokes.length === 0 ? (
          <AppText color={documentColors.textMuted} isCentered style={styles.hint}>
            {t("editor.signature.hint")}
          </AppText>
        ) : null}
        {width > 0 && (
          <DrawingCanvas
            width={width}
            height={SIGNATURE_SIZE.height * scale}
            draw={(canvas) => drawSignature(canvas, visibleStrokes, scale)}
          />
        )}
      </View>
    </GestureDetector>
  );
}
