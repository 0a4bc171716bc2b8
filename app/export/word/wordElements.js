import {
  ImageRun,
  LineRuleType,
  Paragraph,
  Table,
  TableBorders,
  TableCell,
  TableLayoutType,
  TableRow,
  TextRun,
  WidthType,
} from "docx";
import { CELL_PADDING, CONTENT_WIDTH, getColumnWidths } from "../pageLayout";
import { getColor, RULE, toPixels, toTwips } from "./wordStyles";

/** Word cuts off a row that is taller than the page and may not split. */
const MAX_UNSPLIT_TEXT_LENGTH = 600;

const GRID_BORDERS = {
  top: RULE,
  bottom: RULE,
  left: RULE,
  right: RULE,
  insideHorizontal: RULE,
  insideVertical: RULE,
};

export function createParagraph(text, style, properties) {
  return new Paragraph({ text, style, ...properties });
}

/** Returns an empty paragraph of `height` points. Word merges tables that have none between them. */
export function createSpacer(height, properties) {
  const spacing = { line: toTwips(height), lineRule: LineRuleType.EXACT };
  return new Paragraph({ spacing, ...properties });
}

export function createCellRun({ text, tone, isBold }) {
  return new TextRun({ text, bold: isBold, color: tone && getColor(tone) });
}

export function createImageRun({ type, data, size, name }) {
  return new ImageRun({
    type,
    data,
    transformation: { width: toPixels(size.width), height: toPixels(size.height) },
    altText: { name, description: name },
  });
}

/** Returns a table whose `rows` keep the given `columnWidths` whatever their content. */
function createFixedTable({ columnWidths, rows, borders = TableBorders.NONE, padding }) {
  const { horizontal = 0, vertical = 0 } = padding ?? {};
  const widths = columnWidths.map(toTwips);
  return new Table({
    layout: TableLayoutType.FIXED,
    width: { size: widths.reduce((sum, width) => sum + width, 0), type: WidthType.DXA },
    columnWidths: widths,
    borders,
    margins: {
      top: toTwips(vertical),
      bottom: toTwips(vertical),
      left: toTwips(horizontal),
      right: toTwips(horizontal),
    },
    rows,
  });
}

/** Returns a borderless table of one row that places `cells` (TableCell options) side by side. */
export function createColumns(columnWidths, cells, borders) {
  const children = cells.map((cell) => new TableCell({ children: [createSpacer(1)], ...cell }));
  return createFixedTable({
    columnWidths,
    borders,
    rows: [new TableRow({ cantSplit: true, children })],
  });
}

function createDataRow(cells, { isHeader = false, keepNext }) {
  return new TableRow({
    cantSplit: cells.every(({ text }) => text.length <= MAX_UNSPLIT_TEXT_LENGTH),
    tableHeader: isHeader || undefined,
    children: cells.map(
      (cell) =>
        new TableCell({
          shading: cell.isLabel ? { fill: getColor("headerFill") } : undefined,
          children: [new Paragraph({ keepNext, children: [createCellRun(cell)] })],
        }),
    ),
  });
}

/** Draws a Table of the document model. Neither its header nor its last row is left alone. */
export function createDataTable({ columnWeights, header, rows }, width = CONTENT_WIDTH) {
  const headerRows = header ? [createDataRow(header, { isHeader: true, keepNext: true })] : [];
  const bodyRows = rows.map((cells, index) =>
    createDataRow(cells, { keepNext: index === rows.length - 2 || undefined }),
  );
  return createFixedTable({
    columnWidths: getColumnWidths(columnWeights, width),
    borders: GRID_BORDERS,
    padding: CELL_PADDING,
    rows: [...headerRows, ...bodyRows],
  });
}
