import { ImageFormat } from "@shopify/react-native-skia";
import { documentColors } from "../theme";
import { createStrokePaint, drawStroke } from "./drawStroke";
import { renderImage } from "./renderImage";

/** A signature is an array of strokes, each an array of `[x, y]` in a box of this size. */
export const SIGNATURE_SIZE = { width: 600, height: 200 };

const STROKE_WIDTH = 4.5;
const PRINT_SCALE = 2;

export function drawSignature(canvas, strokes, scale) {
  const paint = createStrokePaint(documentColors.text, STROKE_WIDTH);
  canvas.scale(scale, scale);
  for (const points of strokes) if (points.length > 0) drawStroke(canvas, points, paint);
}

/** Returns `{ bytes, width, height }` of a PNG with the signature in dark ink on transparency. */
export function renderSignaturePng(strokes) {
  const width = SIGNATURE_SIZE.width * PRINT_SCALE;
  const height = SIGNATURE_SIZE.height * PRINT_SCALE;
  const bytes = renderImage({ width, height, format: ImageFormat.PNG }, (canvas) =>
    drawSignature(canvas, strokes, PRINT_SCALE),
  );
  return { bytes, width, height };
}
