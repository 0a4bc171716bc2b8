import { Skia } from "@shopify/react-native-skia";
import { getRotatedBounds } from "../domain/editGeometry";
import { LABEL_LINE_HEIGHT_EM, getLabelSize } from "../domain/editMarks";
import { annotationColors } from "../theme";
import { createFillPaint, createStrokePaint, drawStroke } from "./drawStroke";
import { LABEL_FONT_SIZE, measureLineWidth } from "./labelFont";

const HIGHLIGHT_OPACITY = 0.4;
const ARROW_HEAD = { lengthInStrokes: 6, angle: Math.PI / 6 };
const LABEL_RADIUS_EM = 0.35;
// From the middle of a line of Inter down to its baseline.
const BASELINE_OFFSET_EM = 0.36;
const LIGHT_COLORS = [annotationColors.yellow, annotationColors.green, annotationColors.white];

function drawArrow(canvas, { points, color, strokeWidth }) {
  const paint = createStrokePaint(color, strokeWidth);
  const [tailX, tailY] = points[0];
  const [tipX, tipY] = points.at(-1);
  const direction = Math.atan2(tailY - tipY, tailX - tipX);
  const headLength = Math.min(
    strokeWidth * ARROW_HEAD.lengthInStrokes,
    Math.hypot(tailX - tipX, tailY - tipY) / 2,
  );
  canvas.drawLine(tailX, tailY, tipX, tipY, paint);
  for (const angle of [direction - ARROW_HEAD.angle, direction + ARROW_HEAD.angle]) {
    const endX = tipX + headLength * Math.cos(angle);
    const endY = tipY + headLength * Math.sin(angle);
    canvas.drawLine(tipX, tipY, endX, endY, paint);
  }
}

function drawCircle(canvas, { points, color, strokeWidth }) {
  const [startX, startY] = points[0];
  const [endX, endY] = points.at(-1);
  const bounds = Skia.XYWHRect(
    Math.min(startX, endX),
    Math.min(startY, endY),
    Math.abs(endX - startX),
    Math.abs(endY - startY),
  );
  canvas.drawOval(bounds, createStrokePaint(color, strokeWidth));
}

function drawLabel(canvas, label, font) {
  const { width, height } = getLabelSize({ ...label, fontSize: LABEL_FONT_SIZE });
  const radius = LABEL_RADIUS_EM * LABEL_FONT_SIZE;
  const box = Skia.RRectXY(Skia.XYWHRect(-width / 2, -height / 2, width, height), radius, radius);
  const isLight = LIGHT_COLORS.includes(label.color);
  const textPaint = createFillPaint(isLight ? annotationColors.black : annotationColors.white);

  canvas.save();
  canvas.translate(...label.center);
  canvas.rotate(label.rotation, 0, 0);
  canvas.scale(label.fontSize / LABEL_FONT_SIZE, label.fontSize / LABEL_FONT_SIZE);
  canvas.drawRRect(box, createFillPaint(label.color));
  label.lines.forEach((line, index) => {
    const middleEm = (index - (label.lines.length - 1) / 2) * LABEL_LINE_HEIGHT_EM;
    const baseline = (middleEm + BASELINE_OFFSET_EM) * LABEL_FONT_SIZE;
    canvas.drawText(line, -measureLineWidth(font, line) / 2, baseline, textPaint, font);
  });
  canvas.restore();
}

const MARK_RENDERERS = {
  draw: (canvas, { points, color, strokeWidth }) =>
    drawStroke(canvas, points, createStrokePaint(color, strokeWidth)),
  highlight: (canvas, { points, color, strokeWidth }) =>
    drawStroke(canvas, points, createStrokePaint(color, strokeWidth, HIGHLIGHT_OPACITY)),
  arrow: drawArrow,
  circle: drawCircle,
  text: drawLabel,
};

/** Changes the units of `canvas` from pixels of the rotated photo to those of the source photo. */
export function applyRotation(canvas, edit) {
  const bounds = getRotatedBounds(edit);
  canvas.translate(bounds.width / 2, bounds.height / 2);
  canvas.rotate(edit.rotation, 0, 0);
  canvas.translate(-edit.width / 2, -edit.height / 2);
}

/** Draws `marks` in pixels of the source photo. The editor and the saved copy both use this. */
export function drawMarks(canvas, marks, font) {
  for (const mark of marks) MARK_RENDERERS[mark.type](canvas, mark, font);
}
