import { documentColors } from "../../theme";

const FONT_FAMILY = "Arial";
const BODY_FONT_SIZE = 10;

/** Excel's largest row height, in points. */
const MAX_ROW_HEIGHT = 409;
/** Older versions of Excel show a longer cell in the text format as "####". */
const MAX_TEXT_FORMAT_LENGTH = 255;
const ROW_PADDING = 5;
const LINE_SPACING = 1.3;

export const getColor = (tone) => ({ argb: `FF${documentColors[tone].slice(1)}` });

export function createFill(tone) {
  return { type: "pattern", pattern: "solid", fgColor: getColor(tone) };
}

export function createFont({ tone = "text", isBold = false, size = BODY_FONT_SIZE } = {}) {
  return { name: FONT_FAMILY, size, bold: isBold, color: getColor(tone) };
}

const RULE = { style: "thin", color: getColor("rule") };
export const GRID_BORDER = { top: RULE, bottom: RULE, left: RULE, right: RULE };

/** Excel reads "_x0041_" in a string as "A", unless its first underscore is escaped that way. */
export function escapeText(text) {
  return text.replace(/_(?=x[0-9a-f]{4}_)/gi, "_x005F_");
}

// exceljs serializes each distinct style object once, so equal cells share theirs.
const stylesByKey = new Map();

function getCellStyle({ text, tone, isBold, isLabel, size, value, numberFormat }, hasBorder) {
  // The text format keeps "004512" and "=A1" as text when the client edits the cell.
  const hasTextFormat = value === undefined && text.length <= MAX_TEXT_FORMAT_LENGTH;
  const numFmt = hasTextFormat ? "@" : numberFormat;
  const key = [tone, isBold, isLabel, size, numFmt, hasBorder].join("|");
  if (!stylesByKey.has(key)) {
    stylesByKey.set(key, {
      numFmt,
      font: createFont({ tone, isBold, size }),
      alignment: {
        horizontal: "left",
        vertical: "middle",
        wrapText: true,
        indent: hasBorder ? 1 : 0,
      },
      ...(hasBorder && { border: GRID_BORDER }),
      ...(isLabel && { fill: createFill("headerFill") }),
    });
  }
  return stylesByKey.get(key);
}

/** Writes a Cell of the document model, which may also carry a font `size`, into `sheetCell`. */
export function setCell(sheetCell, cell, { hasBorder = true } = {}) {
  sheetCell.value = cell.value ?? (escapeText(cell.text) || null);
  sheetCell.style = getCellStyle(cell, hasBorder);
}

/**
 * Estimates the height of `text` when wrapped in `columnWidth` characters. Excel does not fit the
 * height of a row with merged cells, and other viewers fit none.
 */
export function estimateTextHeight(text, columnWidth, fontSize = BODY_FONT_SIZE) {
  const charactersPerLine = Math.max(1, ((columnWidth - 2.5) * BODY_FONT_SIZE) / fontSize);
  let lineCount = 1;
  let lineLength = 0;
  for (const word of text.split(" ")) {
    if (lineLength > 0 && lineLength + word.length > charactersPerLine) {
      lineCount += 1;
      lineLength = 0;
    }
    const overflowCount = Math.max(0, Math.ceil(word.length / charactersPerLine) - 1);
    lineCount += overflowCount;
    lineLength += word.length - overflowCount * charactersPerLine + 1;
  }
  return lineCount * fontSize * LINE_SPACING;
}

/** Makes `row` tall enough for content of `contentHeight` points. */
export function setRowHeight(row, contentHeight) {
  row.height = Math.min(Math.ceil(contentHeight + ROW_PADDING), MAX_ROW_HEIGHT);
}
