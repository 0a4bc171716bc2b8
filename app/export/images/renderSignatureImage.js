import { fitImage, SIGNATURE_BOX } from "../pageLayout";

/** Returns `{ bytes, size }`: the PNG of `strokes`, and its size on the page in points. */
export function renderSignatureImage(strokes) {
  // Required here, so that exporting an unsigned report does not depend on Skia.
  const { renderSignaturePng } = require("../../media/renderSignature");
  const png = renderSignaturePng(strokes);
  return { bytes: png.bytes, size: fitImage(png, SIGNATURE_BOX) };
}
