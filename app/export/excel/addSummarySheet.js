import { sumBy } from "../../utils/sumBy";
import { renderSignatureImage } from "../images/renderSignatureImage";
import { EMPTY_CELL } from "../model/cells";
import { fitImage, LOGO_BOX, SIGNATURE_BOX } from "../pageLayout";
import { createFill, estimateTextHeight, getColor, setCell, setRowHeight } from "./excelCells";

const COLUMN_WIDTHS = [26, 32, 13, 13, 12, 13, 15];
const COLUMN_COUNT = COLUMN_WIDTHS.length;
const RESULT_COLUMN = 6;
const SIGNATURE_COLUMNS = [
  { first: 1, last: 2 },
  { first: 4, last: COLUMN_COUNT },
];
/** The height of rows that surely fits on an A4 page, once the columns are scaled to its width. */
const PAGE_HEIGHT = 910;
/** A longer paragraph takes several rows, since the height of one is limited. */
const PARAGRAPH_PARTS = /\S.{0,1500}(?=\s|$)|\S.{0,1500}/gu;

/** Writes `cell` across columns `first` to `last` of `row`, and returns its estimated height. */
function setSpan(row, cell, { first = 1, last = COLUMN_COUNT, hasBorder = false } = {}) {
  setCell(row.getCell(first), cell, { hasBorder });
  if (last > first) row.worksheet.mergeCells(row.number, first, row.number, last);
  const width = sumBy(COLUMN_WIDTHS.slice(first - 1, last), (columnWidth) => columnWidth);
  return estimateTextHeight(cell.text, width, cell.size);
}

function addLine(sheet, cell) {
  const row = sheet.addRow([]);
  setRowHeight(row, setSpan(row, cell));
}

function addGap(sheet, height = 8) {
  sheet.addRow([]).height = height;
}

/** Each cell takes one column, and the last takes the remaining ones. */
function addTable(sheet, { header, rows }) {
  for (const cells of header ? [header, ...rows] : rows) {
    const row = sheet.addRow([]);
    const heights = cells.map((cell, index) => {
      const last = index === cells.length - 1 ? COLUMN_COUNT : index + 1;
      return setSpan(row, cell, { first: index + 1, last, hasBorder: true });
    });
    setRowHeight(row, Math.max(...heights));
  }
}

function addTitle(workbook, sheet, { logo, companyName, documentType, title, result }) {
  if (logo) {
    const row = sheet.addRow([]);
    setRowHeight(row, LOGO_BOX.height);
    workbook.addImage(row.getCell(1), { image: logo, size: fitImage(logo, LOGO_BOX), top: 3 });
  }
  if (companyName) addLine(sheet, { text: companyName, isBold: true, size: 11 });
  addLine(sheet, { text: documentType, tone: "accent", isBold: true });

  const row = sheet.addRow([]);
  const last = result ? RESULT_COLUMN - 1 : COLUMN_COUNT;
  const titleHeight = setSpan(row, { text: title, isBold: true, size: 18 }, { last });
  setRowHeight(row, Math.max(titleHeight, 32));
  if (!result) return;
  setSpan(row, { ...result, size: 14 }, { first: RESULT_COLUMN });
  const resultCell = row.getCell(RESULT_COLUMN);
  resultCell.style = {
    ...resultCell.style,
    fill: createFill(`${result.tone}Surface`),
    alignment: { horizontal: "center", vertical: "middle", wrapText: true },
  };
}

/** Returns `{ first, last }`, the rows that must share a page: the heading up to its first content. */
function addSection(sheet, { heading, note, table, paragraphs = [] }) {
  addGap(sheet);
  addLine(sheet, { text: heading, isBold: true, size: 12 });
  const first = sheet.rowCount;
  if (note) addLine(sheet, { text: note, tone: "textMuted" });
  const last = sheet.rowCount + (table ? 2 : 1);
  if (table) addTable(sheet, table);
  for (const text of paragraphs.flatMap((paragraph) => paragraph.match(PARAGRAPH_PARTS) ?? [])) {
    addLine(sheet, { text });
  }
  return { first, last };
}

/** Breaks the printed pages so that none of `rowGroups` is split. */
function addPageBreaks(sheet, rowGroups) {
  let usedHeight = 0;
  for (let first = 1; first <= sheet.rowCount;) {
    const last = rowGroups.find((group) => group.first === first)?.last ?? first;
    const height = sumBy(sheet.getRows(first, last - first + 1), (row) => row.height);
    if (usedHeight + height > PAGE_HEIGHT) {
      sheet.getRow(first - 1).addPageBreak();
      usedHeight = 0;
    }
    usedHeight += height;
    first = last + 1;
  }
}

function addSignatures(workbook, sheet, signatures) {
  addGap(sheet);
  const [drawingRow, roleRow, captionRow] = [sheet.addRow([]), sheet.addRow([]), sheet.addRow([])];
  setRowHeight(drawingRow, SIGNATURE_BOX.height);
  const captionHeights = signatures.map(({ role, caption, strokes }, index) => {
    const columns = SIGNATURE_COLUMNS[index];
    setSpan(drawingRow, EMPTY_CELL, columns);
    for (let column = columns.first; column <= columns.last; column += 1) {
      drawingRow.getCell(column).style = {
        border: { bottom: { style: "thin", color: getColor("textMuted") } },
      };
    }
    if (strokes) {
      const { bytes, size } = renderSignatureImage(strokes);
      workbook.addImage(drawingRow.getCell(columns.first), { pngBytes: bytes, size, top: 3 });
    }
    setRowHeight(roleRow, setSpan(roleRow, { text: role, tone: "textMuted" }, columns));
    return setSpan(captionRow, { text: caption }, columns);
  });
  setRowHeight(captionRow, Math.max(...captionHeights));
  return { first: drawingRow.number, last: captionRow.number };
}

/** Adds the sheet that matches the first page in Word, with the videos listed by name. */
export function addSummarySheet(workbook, reportDocument) {
  const { t } = reportDocument.locale;
  const sheet = workbook.addSheet(t("document.summary"), {
    columnWidths: COLUMN_WIDTHS,
    hasHeaderRow: false,
  });
  addTitle(workbook, sheet, reportDocument);
  sheet.views = [{ showGridLines: false, state: "frozen", ySplit: sheet.rowCount }];
  addGap(sheet);
  addTable(sheet, reportDocument.fieldTable);
  const sections = [...reportDocument.sections];
  const videoNames = reportDocument.items.flatMap((item) => item.videoNames);
  if (videoNames.length > 0)
    sections.push({ heading: t("document.videos"), paragraphs: videoNames });
  const rowGroups = sections.map((section) => addSection(sheet, section));
  rowGroups.push(addSignatures(workbook, sheet, reportDocument.signatures));
  addPageBreaks(sheet, rowGroups);
}
