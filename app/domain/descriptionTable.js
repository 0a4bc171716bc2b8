import { createSearchText } from "../utils/text";
import { isEntryTooLong } from "./descriptionEntries";

/**
 * Finds the descriptions in a sheet. A sheet is an array of its non-empty rows, each
 * `{ number, cells }`, and a cell is `{ column, text, isBold, isMergedAcross }`.
 */

/** A title and a header are looked for in this many leading rows. */
const MAX_HEADER_ROW_COUNT = 10;

// The patterns match search text, which has no case or diacritics.
const NUMBER_HEADER = /^(no\.?|#|stt|tt|so tt|s\/n|id|nr\.?)$/;
// "Name (EN)" and "Name of photo" are headers, and "Name plate" is an entry.
const DESCRIPTION_HEADER =
  /^((photo|defect|shot|picture) )?(descriptions?|names?(?! [a-z]{3})|captions?)\b|^(mo ta|noi dung|dien giai|ten (anh|loi|hinh))\b/;
const OTHER_HEADER =
  /^(items?|entry|entries|defects?|shots?|photos?|check ?points?|english|vietnamese|tieng (anh|viet)|ten|loi|hang muc)$/;
const SERIAL_NUMBER = /^\d+(\.\d+)?[.)]?$/;

function isHeaderText(text) {
  const key = createSearchText(text);
  return [NUMBER_HEADER, DESCRIPTION_HEADER, OTHER_HEADER].some((pattern) => pattern.test(key));
}

function isBoldRow(row) {
  return row.cells.every((cell) => cell.isBold);
}

/** Returns whether the row at `index` is set apart, by style or space, from the rows below it. */
function isTitleRow(rows, index) {
  const [row, ...rowsBelow] = rows.slice(index, index + MAX_HEADER_ROW_COUNT);
  if (rowsBelow.length === 0) return false;
  const isOnlyRowBeforeGap =
    rowsBelow[0].number > row.number + 1 && rowsBelow[1]?.number === rowsBelow[0].number + 1;
  return (
    row.cells.some((cell) => cell.isMergedAcross && !rowsBelow.at(-1).cells[0].isMergedAcross) ||
    (isBoldRow(row) && !isBoldRow(rowsBelow.at(-1))) ||
    (index === 0 && isOnlyRowBeforeGap)
  );
}

/** Returns the index of the first row that starts with the number 1 and has text beside it. */
function findFirstNumberedRow(rows) {
  return rows.findIndex(({ cells }) => cells.length > 1 && /^0*1[.)]?$/.test(cells[0].text));
}

/** Returns how many leading rows are a title or a header. */
export function countHeaderRows(rows) {
  const leadingRows = rows.slice(0, MAX_HEADER_ROW_COUNT);
  const numberedRowIndex = findFirstNumberedRow(leadingRows);
  if (numberedRowIndex !== -1) return numberedRowIndex;

  let titleRowCount = 0;
  while (titleRowCount < leadingRows.length && isTitleRow(rows, titleRowCount)) titleRowCount += 1;

  // A plain title can stand above the header, but an entry far down the list is never a header.
  const headerIndex = leadingRows
    .slice(0, titleRowCount + 3)
    .findIndex((row) => row.cells.some((cell) => isHeaderText(cell.text)));
  return Math.max(titleRowCount, headerIndex + 1);
}

function isNumberColumn({ entries }) {
  return entries.filter((entry) => SERIAL_NUMBER.test(entry)).length >= entries.length * 0.8;
}

/**
 * Returns the columns below `headerRowCount` rows, each `{ column, header, entries, tooLongCount }`,
 * with the likeliest first. A column of numbers is left out unless there is no column of text.
 */
export function listEntryColumns(rows, headerRowCount) {
  const headerCells = rows[headerRowCount - 1]?.cells ?? [];
  const dataRows = rows.slice(headerRowCount);
  const hasSeveralColumns = dataRows.some((row) => row.cells.length > 1);
  const textsByColumn = new Map();
  for (const { cells } of dataRows) {
    const isGroupHeading = hasSeveralColumns && cells.length === 1 && cells[0].isMergedAcross;
    if (isGroupHeading) continue;
    for (const { column, text } of cells) {
      if (!textsByColumn.has(column)) textsByColumn.set(column, []);
      textsByColumn.get(column).push(text);
    }
  }

  const columns = [...textsByColumn]
    .map(([column, texts]) => ({
      column,
      header: headerCells.find((cell) => cell.column === column)?.text ?? "",
      entries: texts.filter((text) => !isEntryTooLong(text)),
      tooLongCount: texts.filter(isEntryTooLong).length,
    }))
    .filter(({ header }) => !NUMBER_HEADER.test(createSearchText(header)));
  const textColumns = columns.filter((column) => !isNumberColumn(column));
  const getRank = ({ header, entries }) =>
    DESCRIPTION_HEADER.test(createSearchText(header)) ? Infinity : new Set(entries).size;
  return (textColumns.length > 0 ? textColumns : columns).sort(
    (first, second) => getRank(second) - getRank(first) || first.column - second.column,
  );
}

/** Returns the sheet with the most rows, since a cover or a notes sheet often comes first. */
export function findLongestSheet(sheets) {
  return sheets.reduce((longest, sheet) =>
    sheet.rows.length > longest.rows.length ? sheet : longest,
  );
}
