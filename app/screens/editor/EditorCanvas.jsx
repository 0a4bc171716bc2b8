import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import DrawingCanvas from "../../components/DrawingCanvas";
import { getRotatedBounds, getRotatedPoint, getViewport } from "../../domain/editGeometry";
import useDragDraft from "../../hooks/useDragDraft";
import { drawEditor } from "./drawEditor";
import styles from "./EditorCanvas.styles";
import { startDrag } from "./editorDrags";

// Keeps the crop's corners clear of the screen's edges, where Android's back gesture starts.
const CROP_PADDING = 28;

/** Shows `edit` and applies the finger's drags with `tool`. `onRelease` gets the finished drag. */
export default function EditorCanvas({
  source,
  edit,
  tool,
  color,
  selectedIndex,
  isEnabled,
  onRelease,
}) {
  const { t } = useTranslation();
  const [viewSize, setViewSize] = useState(null);
  const isCropping = tool === "crop";
  const region = isCropping ? getRotatedBounds(edit) : edit.crop;
  const viewport = viewSize && getViewport(region, viewSize, isCropping ? CROP_PADDING : 0);
  const isVisible = viewport?.scale > 0;

  const { gesture, draft: drag } = useDragDraft({
    testId: "editor",
    isEnabled: isEnabled && isVisible,
    createDraft(viewPoint) {
      const point = getRotatedPoint(viewport, viewPoint);
      return startDrag({ edit, tool, color, selectedIndex, point, scale: viewport.scale });
    },
    updateDraft: (currentDrag, viewPoint) => ({
      ...currentDrag,
      edit: currentDrag.update(getRotatedPoint(viewport, viewPoint)),
    }),
    onRelease,
  });

  const visibleEdit = drag?.edit ?? edit;
  const selectedLabel = visibleEdit.marks[drag?.labelIndex ?? selectedIndex];
  const scene = { source, edit: visibleEdit, viewport, region, isCropping, selectedLabel };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        accessibilityRole="image"
        accessibilityLabel={t("editor.canvas")}
        collapsable={false}
        onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
        style={styles.container}
      >
        {isVisible && (
          <DrawingCanvas
            width={viewSize.width}
            height={viewSize.height}
            draw={(canvas) => drawEditor(canvas, scene)}
          />
        )}
      </View>
    </GestureDetector>
  );
}
