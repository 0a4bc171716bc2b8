import { findPrintedBarcodes, getUniqueBarcodes } from "../domain/barcodes";
import { parseLabelText } from "../domain/labelParser";
import { rebuildRows } from "../domain/labelRows";

async function scanBarcodes(camera, uri) {
  try {
    return await camera.scanBarcodes(uri);
  } catch (error) {
    // Android's file scanner needs Google Play services. The printed digits still give the codes.
    console.warn("Scanning the photo for barcodes failed", error);
    return [];
  }
}

/** Resolves to the `{ text, barcodes }` on the current version of `photo`. */
export async function readLabel({ mediaStorage, textRecognizer, camera }, photo) {
  // The rendition is upright, so ML Kit's frames are in reading orientation on both platforms.
  const uri = await mediaStorage.ensureRendition(photo, "high");
  const text = rebuildRows(await textRecognizer.recognizeText(uri));
  // One order number in ten passes the check digit test by chance.
  const { po } = parseLabelText(text);
  const printedBarcodes = findPrintedBarcodes(text).filter(({ data }) => !po.includes(data));
  return {
    text,
    barcodes: getUniqueBarcodes([
      ...(photo.barcodes ?? []),
      ...(await scanBarcodes(camera, uri)),
      ...printedBarcodes,
    ]),
  };
}
