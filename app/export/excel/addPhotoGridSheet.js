import { getStampLines, layOutPhotoRows } from "../pageLayout";
import { getColumnPoints } from "./createReportWorkbook";
import {
  createFont,
  escapeText,
  estimateTextHeight,
  GRID_BORDER,
  setCell,
  setRowHeight,
} from "./excelCells";

const COLUMN_COUNT = 3;
const COLUMN_WIDTH = 40;
const IMAGE_PADDING = 5;
const IMAGE_WIDTH = getColumnPoints(COLUMN_WIDTH) - 2 * IMAGE_PADDING;
const CAPTION_FONT_SIZE = 9;

const CAPTION_FONT = createFont({ isBold: true, size: CAPTION_FONT_SIZE });
const STAMP_FONT = createFont({ tone: "textMuted", size: CAPTION_FONT_SIZE });
const PHOTO_CELL_STYLE = {
  font: CAPTION_FONT,
  border: GRID_BORDER,
  alignment: { horizontal: "left", vertical: "bottom", wrapText: true, indent: 1 },
};

function createCaption({ caption, classCell, classSuffix, stamps }) {
  const richText = [
    { text: escapeText(caption), font: CAPTION_FONT },
    classCell && {
      text: classSuffix,
      font: createFont({ ...classCell, size: CAPTION_FONT_SIZE }),
    },
    ...getStampLines(stamps, COLUMN_COUNT).map((line) => ({ text: `\n${line}`, font: STAMP_FONT })),
  ].filter(Boolean);
  const lines = richText
    .map(({ text }) => text)
    .join("")
    .split("\n");
  const height = lines.reduce(
    (sum, line) => sum + estimateTextHeight(line, COLUMN_WIDTH, CAPTION_FONT_SIZE),
    0,
  );
  return { richText, height };
}

/** A caption is the text of its photo's own cell, so no page break can separate the two. */
function addPhotoRow(workbook, sheet, { cells, imageHeight }) {
  const row = sheet.addRow([]);
  const captionHeights = cells.map(({ photo, size }, index) => {
    const { richText, height } = createCaption(photo);
    const sheetCell = row.getCell(index + 1);
    sheetCell.value = { richText };
    sheetCell.style = PHOTO_CELL_STYLE;
    workbook.addImage(sheetCell, {
      image: photo.image,
      size,
      left: IMAGE_PADDING + (IMAGE_WIDTH - size.width) / 2,
      top: IMAGE_PADDING + (imageHeight - size.height) / 2,
    });
    return height;
  });
  setRowHeight(row, 2 * IMAGE_PADDING + imageHeight + Math.max(...captionHeights));
}

function addLine(sheet, cell) {
  const row = sheet.addRow([]);
  setCell(row.getCell(1), cell, { hasBorder: false });
  sheet.mergeCells(row.number, 1, row.number, COLUMN_COUNT);
  setRowHeight(row, estimateTextHeight(cell.text, COLUMN_COUNT * COLUMN_WIDTH, cell.size) + 4);
}

/** Adds a sheet with `photos` in three columns under `heading`. */
export function addPhotoGridSheet(workbook, { heading, notes = [], photos }) {
  const sheet = workbook.addSheet(heading, {
    columnWidths: Array(COLUMN_COUNT).fill(COLUMN_WIDTH),
  });
  addLine(sheet, { text: heading, isBold: true, size: 14 });
  for (const text of notes) addLine(sheet, { text, tone: "textMuted" });
  for (const photoRow of layOutPhotoRows(photos, COLUMN_COUNT, IMAGE_WIDTH)) {
    addPhotoRow(workbook, sheet, photoRow);
  }
}
