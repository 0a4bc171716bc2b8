import { CELL_PADDING, CONTENT_WIDTH, FONT_SIZES, getColumnWidths, PAGE } from "../pageLayout";
import { CONTENT_BOTTOM } from "./createPdfCanvas";

const HEADING_STYLE = { size: FONT_SIZES.heading, isBold: true };
const HEADING_SPACE = { before: 14, after: 5 };
const PARAGRAPH_SPACE = 4;
/** A row taller than `maxHeight` starts where `startHeight` fits, and continues on the next page. */
const SPLIT_ROW = { maxHeight: 350, startHeight: 100 };
export const NOTE_STYLE = { tone: "textMuted" };

export function measureParagraph(canvas, text, style) {
  return canvas.measureText(text || " ", CONTENT_WIDTH, style) + PARAGRAPH_SPACE;
}

export function drawParagraph(canvas, text, style) {
  canvas.reserveHeight(measureParagraph(canvas, "", style));
  canvas.drawText(text || " ", { x: PAGE.sideMargin, y: canvas.y, width: CONTENT_WIDTH }, style);
  canvas.y = canvas.pdf.y + PARAGRAPH_SPACE;
}

/** Draws a bookmarked heading on a page that also has room for `followingHeight` under it. */
export function drawHeading(canvas, text, followingHeight) {
  const height = canvas.measureText(text, CONTENT_WIDTH, HEADING_STYLE) + HEADING_SPACE.after;
  canvas.addSpace(HEADING_SPACE.before);
  canvas.reserveHeight(height + followingHeight);
  canvas.pdf.outline.addItem(text, { fit: false, top: canvas.y, left: 0 });
  canvas.drawText(text, { x: PAGE.sideMargin, y: canvas.y, width: CONTENT_WIDTH }, HEADING_STYLE);
  canvas.y += height;
}

/** Measures a Table of the document model. `leadHeight` is its header with its first row. */
export function layOutTable(canvas, { columnWeights, header, rows }, width = CONTENT_WIDTH) {
  const columnWidths = getColumnWidths(columnWeights, width);
  function layOutRow(cells) {
    const textHeights = cells.map((cell, index) =>
      canvas.measureText(cell.text, columnWidths[index] - 2 * CELL_PADDING.horizontal, cell),
    );
    const height = Math.max(...textHeights) + 2 * CELL_PADDING.vertical;
    const startHeight = height > SPLIT_ROW.maxHeight ? SPLIT_ROW.startHeight : height;
    return { cells, height, startHeight };
  }
  const headerRow = header && layOutRow(header);
  const bodyRows = rows.map(layOutRow);
  const leadHeight = (headerRow?.height ?? 0) + bodyRows[0].startHeight;
  return { columnWidths, headerRow, bodyRows, leadHeight };
}

function drawRow(canvas, { cells, height }, columnWidths) {
  const { y } = canvas;
  const boxHeight = Math.min(height, CONTENT_BOTTOM - y);
  let x = PAGE.sideMargin;
  const boxes = columnWidths.map((width) => {
    x += width;
    return { x: x - width, y, width, height: boxHeight };
  });
  cells.forEach((cell, index) => {
    if (cell.isLabel) canvas.fillBox(boxes[index], "headerFill");
    canvas.strokeBox(boxes[index]);
  });

  // Only one cell of a row can be that tall: a very long list. It goes last, and flows on.
  const drawingOrder = [...cells.keys()];
  if (boxHeight < height) drawingOrder.sort((a, b) => cells[a].text.length - cells[b].text.length);
  for (const index of drawingOrder.filter((candidate) => cells[candidate].text)) {
    const position = {
      x: boxes[index].x + CELL_PADDING.horizontal,
      y: y + CELL_PADDING.vertical,
      width: boxes[index].width - 2 * CELL_PADDING.horizontal,
    };
    canvas.drawText(cells[index].text, position, cells[index]);
  }
  canvas.y = boxHeight < height ? canvas.pdf.y + CELL_PADDING.vertical : y + height;
}

/** Draws a value of `layOutTable`. The header repeats on each page, and no last row is alone. */
export function drawTable(canvas, { columnWidths, headerRow, bodyRows, leadHeight }) {
  canvas.reserveHeight(leadHeight);
  if (headerRow) drawRow(canvas, headerRow, columnWidths);
  bodyRows.forEach((row, index) => {
    const keptHeight = index === bodyRows.length - 2 ? bodyRows.at(-1).startHeight : 0;
    const isNewPage = index > 0 && canvas.reserveHeight(row.startHeight + keptHeight);
    if (isNewPage && headerRow) drawRow(canvas, headerRow, columnWidths);
    drawRow(canvas, row, columnWidths);
  });
}
