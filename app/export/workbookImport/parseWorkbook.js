import ExcelJS from "exceljs/dist/exceljs.bare.min.js";
import { normalizeText } from "../../utils/text";
import { stripWorkbook } from "./stripWorkbook";

/** Sheet elements that refer to stripped parts, or that are slow to load and hold no text. */
const IGNORED_NODES = [
  "drawing",
  "picture",
  "tableParts",
  "hyperlinks",
  "dataValidations",
  "conditionalFormatting",
  "extLst",
];

function formatNumberCell(number, numberFormat) {
  // A spreadsheet shows at most 15 significant digits, which hides floating-point error.
  const text = String(Number(number.toPrecision(15)));
  return /^0+$/.test(numberFormat) ? text.padStart(numberFormat.length, "0") : text;
}

function formatCellValue(value, numberFormat) {
  if (value === null || value === undefined || value.error) return "";
  if (typeof value === "number") return formatNumberCell(value, numberFormat);
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  if (value.richText) return value.richText.map((run) => run.text ?? "").join("");
  if (typeof value === "object") return formatCellValue(value.result, numberFormat);
  return String(value);
}

function readCells(row) {
  const cells = [];
  row.eachCell((cell, column) => {
    const text =
      cell.master === cell ? normalizeText(formatCellValue(cell.value, cell.numFmt)) : "";
    if (!text) return;
    const isMergedAcross = row.findCell(column + 1)?.master === cell;
    cells.push({ column, text, isBold: Boolean(cell.font?.bold), isMergedAcross });
  });
  return cells;
}

function readSheet(worksheet) {
  const rows = [];
  worksheet.eachRow((row, number) => rows.push({ number, cells: readCells(row) }));
  return { name: worksheet.name, rows: rows.filter((row) => row.cells.length > 0) };
}

/** Resolves to the visible, non-empty sheets as `{ name, rows }`; see domain/descriptionTable. */
export async function parseWorkbook(bytes) {
  const workbook = new ExcelJS.Workbook();
  await workbook.xlsx.load(stripWorkbook(bytes), { ignoreNodes: IGNORED_NODES });
  return workbook.worksheets
    .filter((worksheet) => worksheet.state !== "hidden" && worksheet.state !== "veryHidden")
    .map(readSheet)
    .filter((sheet) => sheet.rows.length > 0);
}
