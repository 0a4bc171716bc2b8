/**
 * The marks of an edit, in pixels of the source photo (see editGeometry.js).
 *
 * A shape is `{ type: "draw" | "highlight" | "arrow" | "circle", color, strokeWidth, points }`.
 * A label is `{ type: "text", color, text, lines, widthEm, center, fontSize, rotation }`.
 */
import { clamp } from "../utils/clamp";
import { getDistance, getSourcePoint, rotateVector } from "./editGeometry";

export const MAX_LABEL_LENGTH = 120;
export const LABEL_LINE_HEIGHT_EM = 1.25;

const LABEL_PADDING_EM = { horizontal: 0.6, vertical: 0.35 };
const MAX_LINE_LENGTH = 30;

// Sizes are fractions of the crop's longer side, so a mark looks the same at any resolution.
const STROKE_FRACTION = 0.009;
const HIGHLIGHT_FRACTION = 0.05;
const FONT_FRACTIONS = { minimum: 0.015, initial: 0.04, maximum: 0.2 };

const getLongerSide = ({ crop }) => Math.max(crop.width, crop.height);

export function isFreehand(shapeType) {
  return shapeType === "draw" || shapeType === "highlight";
}

export function addMark(edit, mark) {
  return { ...edit, marks: [...edit.marks, mark] };
}

export function replaceMark(edit, index, mark) {
  return { ...edit, marks: edit.marks.map((other, at) => (at === index ? mark : other)) };
}

export function removeMark(edit, index) {
  return { ...edit, marks: edit.marks.filter((_mark, at) => at !== index) };
}

export function createShape(edit, { type, color, point }) {
  const fraction = type === "highlight" ? HIGHLIGHT_FRACTION : STROKE_FRACTION;
  return { type, color, strokeWidth: getLongerSide(edit) * fraction, points: [point] };
}

export function extendShape(shape, point) {
  return {
    ...shape,
    points: [...(isFreehand(shape.type) ? shape.points : [shape.points[0]]), point],
  };
}

/** A tap is a dot for a pen, but gives an arrow or a circle no direction or size. */
export function isShapeVisible(shape) {
  const length = getDistance(shape.points[0], shape.points.at(-1));
  return isFreehand(shape.type) || length > 2 * shape.strokeWidth;
}

/** Splits `text` at spaces into lines of about MAX_LINE_LENGTH characters. */
export function wrapLabelText(text) {
  const lines = [];
  for (const word of text.split(" ")) {
    const joinedLine = `${lines.at(-1)} ${word}`;
    if (lines.length > 0 && joinedLine.length <= MAX_LINE_LENGTH)
      lines[lines.length - 1] = joinedLine;
    else lines.push(word);
  }
  return lines;
}

export function getLabelSize({ lines, widthEm, fontSize }) {
  return {
    width: (widthEm + 2 * LABEL_PADDING_EM.horizontal) * fontSize,
    height: (lines.length * LABEL_LINE_HEIGHT_EM + 2 * LABEL_PADDING_EM.vertical) * fontSize,
  };
}

/** Returns `label` at `center`, or at the nearest point where the crop does not cut it off. */
export function moveLabel(edit, label, center) {
  const { x, y, width, height } = edit.crop;
  const cropCenter = getSourcePoint(edit, [x + width / 2, y + height / 2]);
  const cropExtent = rotateVector([width, height], edit.rotation);
  const labelSize = getLabelSize(label);
  const labelExtent = rotateVector([labelSize.width, labelSize.height], label.rotation);
  const clampAxis = (position, axis) => {
    const range = Math.max(0, Math.abs(cropExtent[axis]) - Math.abs(labelExtent[axis])) / 2;
    return clamp(position, cropCenter[axis] - range, cropCenter[axis] + range);
  };
  return { ...label, center: center.map(clampAxis) };
}

/** Returns `label` at `fontSize`, or at the nearest size that is legible and fits the crop. */
export function resizeLabel(edit, label, fontSize) {
  const longerSide = getLongerSide(edit);
  const unitSize = getLabelSize({ ...label, fontSize: 1 });
  const extent = rotateVector([unitSize.width, unitSize.height], label.rotation + edit.rotation);
  const maximum = Math.min(
    longerSide * FONT_FRACTIONS.maximum,
    edit.crop.width / Math.abs(extent[0]),
    edit.crop.height / Math.abs(extent[1]),
  );
  const limitedSize = clamp(fontSize, longerSide * FONT_FRACTIONS.minimum, maximum);
  return moveLabel(edit, { ...label, fontSize: limitedSize }, label.center);
}

/** Returns a label that is upright in the edit's current rotation. `layout` is its measured text. */
export function createLabel(edit, { layout, color, center }) {
  const label = { type: "text", color, ...layout, center, rotation: -edit.rotation };
  return resizeLabel(edit, label, getLongerSide(edit) * FONT_FRACTIONS.initial);
}

/** Returns the label's bottom right corner, where its resize handle is. */
export function getLabelCorner(label) {
  const { width, height } = getLabelSize(label);
  const [offsetX, offsetY] = rotateVector([width / 2, height / 2], label.rotation);
  return [label.center[0] + offsetX, label.center[1] + offsetY];
}

/** Returns the index of the topmost label within `reach` of `point`, or -1. */
export function findLabelIndex(marks, [x, y], reach) {
  return marks.findLastIndex((mark) => {
    if (mark.type !== "text") return false;
    const { width, height } = getLabelSize(mark);
    const offset = rotateVector([x - mark.center[0], y - mark.center[1]], -mark.rotation);
    return Math.abs(offset[0]) <= width / 2 + reach && Math.abs(offset[1]) <= height / 2 + reach;
  });
}
