import { getUniqueBarcodes } from "../domain/barcodes";
import { getRow, updateRow } from "./applyLocalChange";

/** Stores a photo's recognized text, and adds `barcodes` to those that it already has. */
export function saveLabelReading(database, photoId, { text, barcodes }) {
  const storedBarcodes = getRow(database, "photo", photoId).barcodes ?? [];
  updateRow(database, "photo", photoId, {
    ocrText: text,
    barcodes: getUniqueBarcodes([...storedBarcodes, ...barcodes]),
  });
}
