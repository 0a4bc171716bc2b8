import { cleanText } from "./documentText";

/**
 * @typedef {object} Cell
 * @property {string} text What Word and PDF print.
 * @property {number | Date} [value] What Excel stores instead of `text`. A Date's UTC fields count.
 * @property {string} [numberFormat] Excel's format for `value`.
 * @property {string} [tone] A key of `documentColors`.
 * @property {boolean} [isBold]
 * @property {boolean} [isLabel] Drawn like a header cell.
 */

/**
 * @typedef {object} Table
 * @property {number[]} columnWeights Relative column widths.
 * @property {Cell[] | null} header Repeated on every page that the table reaches.
 * @property {Cell[][]} rows
 */

export const EMPTY_CELL = { text: "" };

const RESULT_TONES = { pass: "success", fail: "danger", pending: "accent" };
const CLASS_TONES = { critical: "danger", major: "major", minor: "minor" };

export function createTextCell(text, style) {
  return { text: cleanText(text), ...style };
}

export function createLabelCell(text) {
  return { text, tone: "textMuted", isBold: true, isLabel: true };
}

/** Returns the factories of the cells that depend on the report's language. */
export function createCellFactory({ t, formatters }) {
  return {
    createHeader: (...keys) => keys.map((key) => createLabelCell(t(`document.columns.${key}`))),
    createCountCell: (count, style) => ({
      text: formatters.formatNumber(count),
      value: count,
      numberFormat: "#,##0",
      ...style,
    }),
    createResultCell: (result) => ({
      text: t(`document.results.${result}`),
      tone: RESULT_TONES[result],
      isBold: true,
    }),
    createClassCell: (defectClass) => ({
      text: t(`document.columns.${defectClass}`),
      tone: CLASS_TONES[defectClass],
      isBold: true,
    }),
  };
}
