import { ClipOp, FilterMode, MipmapMode, Skia } from "@shopify/react-native-skia";
import { getLabelCorner, getLabelSize } from "../../domain/editMarks";
import { applyRotation, drawMarks } from "../../media/drawMarks";
import { createFillPaint, createStrokePaint } from "../../media/drawStroke";
import { colors } from "../../theme";

// Lengths on the screen, in points.
const CORNER_LENGTH = 20;
const CORNER_WIDTH = 4;
const OUTLINE_WIDTH = 1.5;
const HANDLE_RADIUS = 9;

const GRID_OPACITY = 0.45;

const toSkiaRect = ({ x, y, width, height }) => Skia.XYWHRect(x, y, width, height);

function drawCropFrame(canvas, crop, scale) {
  const { x: left, y: top, width, height } = crop;
  const [right, bottom] = [left + width, top + height];

  canvas.save();
  canvas.clipRect(toSkiaRect(crop), ClipOp.Difference, true);
  canvas.drawPaint(createFillPaint(colors.scrim));
  canvas.restore();

  const gridPaint = createStrokePaint(colors.white, 1 / scale, GRID_OPACITY);
  for (const fraction of [1 / 3, 2 / 3]) {
    canvas.drawLine(left + width * fraction, top, left + width * fraction, bottom, gridPaint);
    canvas.drawLine(left, top + height * fraction, right, top + height * fraction, gridPaint);
  }
  canvas.drawRect(toSkiaRect(crop), createStrokePaint(colors.white, OUTLINE_WIDTH / scale));

  const cornerPaint = createStrokePaint(colors.accent, CORNER_WIDTH / scale);
  const length = Math.min(CORNER_LENGTH / scale, width / 2, height / 2);
  for (const x of [left, right]) {
    for (const y of [top, bottom]) {
      canvas.drawLine(x, y, x === left ? x + length : x - length, y, cornerPaint);
      canvas.drawLine(x, y, x, y === top ? y + length : y - length, cornerPaint);
    }
  }
}

function drawSelection(canvas, label, scale) {
  const { width, height } = getLabelSize(label);
  const outlinePaint = createStrokePaint(colors.white, OUTLINE_WIDTH / scale);

  canvas.save();
  canvas.translate(...label.center);
  canvas.rotate(label.rotation, 0, 0);
  canvas.drawRect(Skia.XYWHRect(-width / 2, -height / 2, width, height), outlinePaint);
  canvas.restore();

  const corner = getLabelCorner(label);
  canvas.drawCircle(...corner, HANDLE_RADIUS / scale, createFillPaint(colors.accent));
  canvas.drawCircle(...corner, HANDLE_RADIUS / scale, outlinePaint);
}

/** Draws the photo with its marks as `viewport` shows it, and the handles of the current tool. */
export function drawEditor(canvas, { source, edit, viewport, region, isCropping, selectedLabel }) {
  const { previewImage, font } = source;
  canvas.translate(viewport.x, viewport.y);
  canvas.scale(viewport.scale, viewport.scale);

  canvas.save();
  canvas.clipRect(toSkiaRect(region), ClipOp.Intersect, true);
  applyRotation(canvas, edit);
  canvas.drawImageRectOptions(
    previewImage,
    Skia.XYWHRect(0, 0, previewImage.width(), previewImage.height()),
    Skia.XYWHRect(0, 0, edit.width, edit.height),
    FilterMode.Linear,
    MipmapMode.Linear,
    Skia.Paint(),
  );
  drawMarks(canvas, edit.marks, font);
  canvas.restore();

  if (isCropping) drawCropFrame(canvas, edit.crop, viewport.scale);
  if (selectedLabel) {
    applyRotation(canvas, edit);
    drawSelection(canvas, selectedLabel, viewport.scale);
  }
}
