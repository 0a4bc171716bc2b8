import { getImageWidth, POINTS_PER_CM } from "./pageLayout";

export const EXPORT_FORMATS = ["docx", "xlsx", "pdf"];
export const COLUMN_COUNTS = [1, 2, 3, 4];
export const EXCEL_LAYOUTS = ["photoGrid", "itemTable", "defectSummary"];
export const PHOTO_QUALITIES = ["email", "standard", "high", "original"];

/** The image width is a share of its column, so that it suits every column count. */
export const IMAGE_WIDTH_PERCENT = { min: 50, max: 100, step: 10 };

export const DEFAULT_EXPORT_OPTIONS = {
  format: "docx",
  columnCount: 2,
  imageWidthPercent: 100,
  excelLayout: "photoGrid",
  quality: "standard",
  stampDate: true,
  stampTime: true,
  stampGps: false,
};

/** Returns the width of a landscape photo in Word and PDF, to one decimal place. */
export function getImageWidthCm(options) {
  return Number((getImageWidth(options) / POINTS_PER_CM).toFixed(1));
}

/** Returns whether the document shows `photo`. The Defect summary shows only photos of defects. */
export function isPhotoInDocument(photo, { format, excelLayout }) {
  return format !== "xlsx" || excelLayout !== "defectSummary" || Boolean(photo.defectClass);
}

/**
 * Returns the quality of the photos inside the document. A zip already holds the larger photos as
 * files, and a document with second copies of them would not fit in a phone's memory.
 */
export function getDocumentQuality(quality, isZip) {
  return isZip && quality !== "email" ? "standard" : quality;
}
