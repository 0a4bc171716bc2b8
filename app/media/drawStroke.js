import { PaintStyle, Skia, StrokeCap, StrokeJoin } from "@shopify/react-native-skia";

export function createFillPaint(color, opacity = 1) {
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  if (opacity < 1) paint.setAlphaf(opacity);
  return paint;
}

export function createStrokePaint(color, strokeWidth, opacity) {
  const paint = createFillPaint(color, opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(strokeWidth);
  paint.setStrokeCap(StrokeCap.Round);
  paint.setStrokeJoin(StrokeJoin.Round);
  return paint;
}

/** Draws a finger's `points`, each `[x, y]`, as one smooth line. A single point is a dot. */
export function drawStroke(canvas, points, paint) {
  const builder = Skia.PathBuilder.Make().moveTo(...points[0]);
  for (let index = 1; index < points.length - 1; index += 1) {
    const [x, y] = points[index];
    const [nextX, nextY] = points[index + 1];
    builder.quadTo(x, y, (x + nextX) / 2, (y + nextY) / 2);
  }
  canvas.drawPath(builder.lineTo(...points.at(-1)).build(), paint);
}
