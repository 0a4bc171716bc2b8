/**
 * What a drag does with each tool. A drag is `{ edit, update(point) }`: the edit so far, and the
 * function that returns the edit for the finger's next point, in pixels of the rotated photo.
 */
import { dragCrop, findCropHandle, getDistance, getSourcePoint } from "../../domain/editGeometry";
import {
  addMark,
  createShape,
  extendShape,
  findLabelIndex,
  getLabelCorner,
  isFreehand,
  isShapeVisible,
  moveLabel,
  replaceMark,
  resizeLabel,
} from "../../domain/editMarks";
import { clamp } from "../../utils/clamp";

// Distances on the screen, in points.
const HANDLE_REACH = 24;
const LABEL_REACH = 10;
const TAP_TOLERANCE = 4;

function clampToCrop({ crop }, [x, y]) {
  return [clamp(x, crop.x, crop.x + crop.width), clamp(y, crop.y, crop.y + crop.height)];
}

function startCropDrag({ edit, point: start, scale }) {
  const handle = findCropHandle(edit.crop, start, HANDLE_REACH / scale);
  if (!handle) return null;
  return { edit, update: ([x, y]) => dragCrop(edit, handle, [x - start[0], y - start[1]]) };
}

function startShapeDrag({ edit, point: start, tool, color }) {
  const startPoint = clampToCrop(edit, start);
  if (isFreehand(tool) && getDistance(start, startPoint) > 0) return null;

  let shape = createShape(edit, { type: tool, color, point: getSourcePoint(edit, startPoint) });
  const getEdit = () => (isShapeVisible(shape) ? addMark(edit, shape) : edit);
  return {
    edit: getEdit(),
    update(point) {
      shape = extendShape(shape, getSourcePoint(edit, clampToCrop(edit, point)));
      return getEdit();
    },
  };
}

function startLabelResize(edit, labelIndex) {
  const label = edit.marks[labelIndex];
  const cornerDistance = getDistance(label.center, getLabelCorner(label));
  return {
    edit,
    labelIndex,
    update(point) {
      const ratio = getDistance(label.center, getSourcePoint(edit, point)) / cornerDistance;
      return replaceMark(edit, labelIndex, resizeLabel(edit, label, label.fontSize * ratio));
    },
  };
}

function startLabelMove({ edit, point: start, scale }, labelIndex) {
  const label = edit.marks[labelIndex];
  const [startX, startY] = getSourcePoint(edit, start);
  return {
    edit,
    labelIndex,
    update(point) {
      if (getDistance(start, point) * scale < TAP_TOLERANCE) return edit;
      const [x, y] = getSourcePoint(edit, point);
      const center = [label.center[0] + x - startX, label.center[1] + y - startY];
      return replaceMark(edit, labelIndex, moveLabel(edit, label, center));
    },
  };
}

function startTextDrag(touch) {
  const { edit, point, scale, selectedIndex } = touch;
  const sourcePoint = getSourcePoint(edit, point);
  const selectedLabel = edit.marks[selectedIndex];
  if (
    selectedLabel &&
    getDistance(getLabelCorner(selectedLabel), sourcePoint) * scale < HANDLE_REACH
  ) {
    return startLabelResize(edit, selectedIndex);
  }
  const labelIndex = findLabelIndex(edit.marks, sourcePoint, LABEL_REACH / scale);
  if (labelIndex >= 0) return startLabelMove(touch, labelIndex);
  return { edit, emptyPoint: sourcePoint, update: () => edit };
}

/**
 * Returns the drag that a touch starts, or null. With the text tool it also has the `labelIndex`
 * that was touched, or the `emptyPoint` of the source photo where no label is.
 *
 * @param {{ edit: object, tool: string, color: string, point: number[], scale: number,
 *   selectedIndex: number | null }} touch `scale` is screen points per photo pixel.
 */
export function startDrag(touch) {
  if (touch.tool === "crop") return startCropDrag(touch);
  return touch.tool === "text" ? startTextDrag(touch) : startShapeDrag(touch);
}
