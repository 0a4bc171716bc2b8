// The package's main file replaces the global Promise.
import ExcelJS from "exceljs/dist/exceljs.bare.min.js";
import { joinDetails, normalizeText } from "../../utils/text";
import { createNameAllocator } from "../createNameAllocator";
import { truncateText } from "../model/documentText";
import { EMUS_PER_POINT, PIXELS_PER_POINT } from "../pageLayout";

/** Excel allows 31 characters, which leaves four for a suffix that makes the name unique. */
const MAX_SHEET_NAME_LENGTH = 27;
/** Excel allows 255 characters for a header or a footer, counting the doubled ampersands. */
const MAX_MARGIN_TEXT_LENGTH = 100;
const RESERVED_SHEET_NAME = "history";
const A4_PAPER = 9;

/** Returns the width in points of a column of `characterCount` in the default font. */
export function getColumnPoints(characterCount) {
  return (characterCount * 7) / PIXELS_PER_POINT;
}

function formatSheetName(text) {
  // exceljs does not escape an apostrophe in the sheet's print titles.
  const name = normalizeText(text.replace(/[\\/*?:[\]]/g, "-").replace(/'/g, "’"));
  return truncateText(name, MAX_SHEET_NAME_LENGTH) || "-";
}

function formatMarginText(text) {
  const escapedText = text.replace(/&/g, "&&");
  if (escapedText.length <= MAX_MARGIN_TEXT_LENGTH) return `&8&"Arial,Regular"${escapedText}`;
  return formatMarginText(truncateText(text, Math.min(text.length - 1, MAX_MARGIN_TEXT_LENGTH)));
}

function createHeaderFooter({ companyName, headerText, footerText, locale: { t } }) {
  const pageNumber = `${formatMarginText(t("document.page"))} &P ${t("document.pageOf")} &N`;
  return {
    oddHeader: `&R${formatMarginText(joinDetails(truncateText(companyName, 30), headerText))}`,
    oddFooter: `&L${formatMarginText(footerText)}&R${pageNumber}`,
  };
}

/** Returns a workbook for `reportDocument`, with the operations that every layout needs. */
export function createReportWorkbook(reportDocument, createPlaceholder) {
  const workbook = new ExcelJS.Workbook();
  workbook.title = reportDocument.title;
  workbook.creator = reportDocument.companyName || "Lotmark";
  workbook.lastModifiedBy = workbook.creator;
  const allocateSheetName = createNameAllocator([RESERVED_SHEET_NAME]);
  const headerFooter = createHeaderFooter(reportDocument);

  /** Adds a sheet that prints one page wide. Its first row stays in view and repeats in print. */
  function addSheet(title, { columnWidths, orientation = "portrait", hasHeaderRow = true }) {
    const sheet = workbook.addWorksheet(allocateSheetName(formatSheetName(title)), {
      views: [{ showGridLines: false, ...(hasHeaderRow && { state: "frozen", ySplit: 1 }) }],
      headerFooter,
      pageSetup: {
        paperSize: A4_PAPER,
        orientation,
        fitToPage: true,
        fitToWidth: 1,
        fitToHeight: 0,
        horizontalCentered: true,
        margins: { left: 0.6, right: 0.6, top: 0.8, bottom: 0.75, header: 0.4, footer: 0.4 },
        ...(hasHeaderRow && { printTitlesRow: "1:1" }),
      },
    });
    sheet.columns = columnWidths.map((width) => ({ width }));
    return sheet;
  }

  /** Anchors an image at `left` and `top` points inside `sheetCell`, at a fixed `size` in points. */
  function addImage(sheetCell, { image, pngBytes, size, left = 0, top = 0 }) {
    const imageId = workbook.addImage(
      pngBytes
        ? { buffer: pngBytes, extension: "png" }
        : { buffer: createPlaceholder(image), extension: "jpeg" },
    );
    // exceljs computes fractional `col` and `row` offsets wrongly, so these are native offsets.
    sheetCell.worksheet.addImage(imageId, {
      tl: {
        nativeCol: sheetCell.col - 1,
        nativeRow: sheetCell.row - 1,
        nativeColOff: Math.round(left * EMUS_PER_POINT),
        nativeRowOff: Math.round(top * EMUS_PER_POINT),
      },
      ext: { width: size.width * PIXELS_PER_POINT, height: size.height * PIXELS_PER_POINT },
    });
  }

  function writeSkeleton() {
    return workbook.xlsx.writeBuffer({ zip: { compression: "STORE" } });
  }

  return { addSheet, addImage, writeSkeleton };
}
