import {
  CONTENT_WIDTH,
  getCaptionFontSizes,
  getCaptionIndent,
  getImageWidth,
  getStampLines,
  layOutPhotoRows,
  PAGE,
  PHOTO_PADDING,
} from "../pageLayout";
import {
  drawHeading,
  drawParagraph,
  drawTable,
  layOutTable,
  measureParagraph,
  NOTE_STYLE,
} from "./pdfBlocks";

const TABLE_SPACE = 8;
const CAPTION_SPACE = 3;

function createPhotoGrid(canvas, { options, drawImage, progress }) {
  const { columnCount } = options;
  const columnWidth = CONTENT_WIDTH / columnCount;
  const captionIndent = getCaptionIndent(options);
  const textWidth = columnWidth - 2 * PHOTO_PADDING - captionIndent;
  const sizes = getCaptionFontSizes(columnCount);
  const captionStyle = { size: sizes.name, isBold: true };
  const stampStyle = { size: sizes.stamp, tone: "textMuted" };
  const getStampText = ({ stamps }) => getStampLines(stamps, columnCount).join("\n");

  function measureCaption(photo) {
    return (
      canvas.measureText(photo.caption + photo.classSuffix, textWidth, captionStyle) +
      canvas.measureText(getStampText(photo), textWidth, stampStyle)
    );
  }

  function measureRow({ cells, imageHeight }) {
    const captionHeight = Math.max(...cells.map(({ photo }) => measureCaption(photo)));
    return imageHeight + CAPTION_SPACE + captionHeight + 2 * PHOTO_PADDING;
  }

  function drawCaption(photo, x, y) {
    const { classCell } = photo;
    const style = { ...captionStyle, continued: Boolean(classCell) };
    canvas.drawText(photo.caption, { x, y, width: textWidth }, style);
    if (classCell) canvas.continueText(photo.classSuffix, classCell.tone);
    canvas.drawText(getStampText(photo), { x, y: canvas.pdf.y, width: textWidth }, stampStyle);
  }

  async function drawRow(row) {
    const { cells, imageHeight } = row;
    const height = measureRow(row);
    canvas.reserveHeight(height + PHOTO_PADDING);
    const top = canvas.y + PHOTO_PADDING;
    for (let index = 0; index < columnCount; index += 1) {
      const left = PAGE.sideMargin + index * columnWidth;
      canvas.strokeBox({ x: left, y: canvas.y, width: columnWidth, height });
      if (!cells[index]) continue;
      const { photo, size } = cells[index];
      await progress.completeStep();
      await drawImage(photo.image, {
        x: left + (columnWidth - size.width) / 2,
        y: top + (imageHeight - size.height) / 2,
        ...size,
      });
      drawCaption(photo, left + PHOTO_PADDING + captionIndent, top + imageHeight + CAPTION_SPACE);
    }
    canvas.y += height;
  }

  return { measureRow, drawRow };
}

/** Draws the items from a new page, each under a bookmarked heading. */
export async function drawItems(canvas, items, dependencies) {
  if (items.length === 0) return;
  const { options } = dependencies;
  const grid = createPhotoGrid(canvas, dependencies);
  canvas.addPage();
  for (const { heading, notes, measurementTable, photos } of items) {
    const rows = layOutPhotoRows(photos, options.columnCount, getImageWidth(options));
    const table = measurementTable && layOutTable(canvas, measurementTable);
    const noteHeight = notes.length > 0 ? measureParagraph(canvas, notes[0], NOTE_STYLE) : 0;
    const firstRowHeight = rows.length > 0 ? grid.measureRow(rows[0]) + PHOTO_PADDING : 0;

    drawHeading(canvas, heading, noteHeight + (table?.leadHeight ?? firstRowHeight));
    for (const note of notes) drawParagraph(canvas, note, NOTE_STYLE);
    if (table) drawTable(canvas, table);
    if (table && rows.length > 0) canvas.addSpace(TABLE_SPACE);
    for (const row of rows) await grid.drawRow(row);
  }
}
