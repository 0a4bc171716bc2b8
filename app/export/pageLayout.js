/** Page geometry and type sizes that Word and PDF share. All lengths are in points. */

import { splitIntoChunks } from "../utils/splitIntoChunks";
import { joinDetails } from "../utils/text";

export const POINTS_PER_CM = 72 / 2.54;
export const PIXELS_PER_POINT = 96 / 72;
export const EMUS_PER_POINT = 12700;

export const PAGE = {
  width: 595.3,
  height: 841.9,
  sideMargin: 51,
  topMargin: 68,
  bottomMargin: 52,
  headerOffset: 28,
  footerOffset: 28,
};

export const CONTENT_WIDTH = PAGE.width - 2 * PAGE.sideMargin;

export const FONT_SIZES = { title: 19, result: 14, heading: 12, company: 10, body: 9, small: 8 };

export const CELL_PADDING = { horizontal: 6, vertical: 4 };
export const PHOTO_PADDING = 4.25;
export const LOGO_BOX = { width: 90, height: 22 };
export const LOGO_GAP = 8;
export const HEADER_TEXT_WIDTH = 170;
export const PAGE_NUMBER_WIDTH = 90;
export const COVER_BOX = { width: 150, height: 150 };
export const COVER_GAP = 12;
export const RESULT_WIDTH = 118;
export const SIGNATURE_BOX = { width: 150, height: 50 };
export const SIGNATURE_GAP = 38;

// These limits keep two rows of photos, with their captions and a heading, on one page.
const MAX_IMAGE_WIDTH = 14 * POINTS_PER_CM;
const MAX_IMAGE_HEIGHT = 10.5 * POINTS_PER_CM;

/** Returns the largest size with the aspect ratio of `image` that fits in `box`. */
export function fitImage(image, box) {
  const scale = Math.min(box.width / image.width, box.height / image.height);
  return { width: image.width * scale, height: image.height * scale };
}

export function getImageWidth({ columnCount, imageWidthPercent }) {
  const columnWidth = CONTENT_WIDTH / columnCount - 2 * PHOTO_PADDING;
  return (Math.min(columnWidth, MAX_IMAGE_WIDTH) * imageWidthPercent) / 100;
}

/** Divides `totalWidth` between columns in proportion to their `weights`. */
export function getColumnWidths(weights, totalWidth) {
  const weightSum = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => (totalWidth * weight) / weightSum);
}

/** Returns the caption size, which is smaller in narrow columns. */
export function getCaptionFontSizes(columnCount) {
  return columnCount > 2 ? { name: 7.5, stamp: 7 } : { name: 8.5, stamp: FONT_SIZES.small };
}

/** Returns the indent that lines a caption up with its photo when that is centered on the page. */
export function getCaptionIndent(options) {
  if (options.columnCount > 1) return 0;
  return (CONTENT_WIDTH - getImageWidth(options)) / 2 - PHOTO_PADDING;
}

/** Returns the lines under a photo's name. The narrowest column gives coordinates their own. */
export function getStampLines({ parts }, columnCount) {
  return columnCount === 4 || parts.length === 0 ? parts : [joinDetails(...parts)];
}

/** Returns a size at which the longest company name takes two lines of the page header. */
export function getCompanyFontSize(companyName) {
  return companyName.length > 70 ? 7.5 : FONT_SIZES.company;
}

function layOutPhotoRow(photos, imageWidth) {
  const isPortraitRow = photos.every(({ image }) => image.height >= image.width);
  const box = {
    width: imageWidth,
    height: Math.min(imageWidth * (isPortraitRow ? 4 / 3 : 3 / 4), MAX_IMAGE_HEIGHT),
  };
  const cells = photos.map((photo) => ({ photo, size: fitImage(photo.image, box) }));
  return { cells, imageHeight: Math.max(...cells.map(({ size }) => size.height)) };
}

/**
 * Splits `photos` into rows of `{ cells: [{ photo, size }], imageHeight }`. A portrait photo beside
 * a landscape one takes that one's height; a row of portrait photos uses the full `imageWidth`.
 */
export function layOutPhotoRows(photos, columnCount, imageWidth) {
  return splitIntoChunks(photos, columnCount).map((row) => layOutPhotoRow(row, imageWidth));
}
