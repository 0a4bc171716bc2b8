import { HeadingLevel, Paragraph, TableCell, TableRow, TextRun } from "docx";
import { CONTENT_WIDTH, getImageWidth, layOutPhotoRows, PHOTO_PADDING } from "../pageLayout";
import {
  createCellRun,
  createDataTable,
  createFixedTable,
  createImageRun,
  createParagraph,
  createSpacer,
  GRID_BORDERS,
} from "./wordElements";
import { toTwips } from "./wordStyles";

function createPhotoCell({ photo, size }, imageHeight, createPlaceholder) {
  // Centers a shorter photo, so that the captions of a row line up.
  const margin = toTwips((imageHeight - size.height) / 2);
  const { caption, classCell, stamps } = photo;
  const children = [
    new Paragraph({
      style: "Photo",
      spacing: margin > 0 ? { before: margin, after: margin } : undefined,
      children: [createImageRun({ data: createPlaceholder(photo.image), size, name: photo.name })],
    }),
    new Paragraph({
      style: "Caption",
      children: [
        new TextRun(caption),
        classCell && createCellRun({ ...classCell, text: ` · ${classCell.text}` }),
      ].filter(Boolean),
    }),
    stamps.text && createParagraph(stamps.text, "Stamp"),
  ];
  return new TableCell({ children: children.filter(Boolean) });
}

/** A photo and its caption share a cell of a row that cannot split, so they share a page. */
function createPhotoTable(photos, options, createPlaceholder) {
  const { columnCount } = options;
  const rows = layOutPhotoRows(photos, columnCount, getImageWidth(options)).map(
    ({ cells, imageHeight }) =>
      new TableRow({
        cantSplit: true,
        children: Array.from({ length: columnCount }, (_, index) =>
          cells[index]
            ? createPhotoCell(cells[index], imageHeight, createPlaceholder)
            : new TableCell({ children: [] }),
        ),
      }),
  );
  return createFixedTable({
    columnWidths: Array(columnCount).fill(CONTENT_WIDTH / columnCount),
    borders: GRID_BORDERS,
    padding: { horizontal: PHOTO_PADDING, vertical: PHOTO_PADDING },
    rows,
  });
}

/** Returns the elements of one item. The first item starts a page. */
export function createItem(item, { isFirst, options, createPlaceholder }) {
  const tables = [
    item.measurementTable && createDataTable(item.measurementTable),
    item.photos.length > 0 && createPhotoTable(item.photos, options, createPlaceholder),
  ].filter(Boolean);
  const heading = new Paragraph({
    text: item.heading,
    heading: HeadingLevel.HEADING_1,
    ...(isFirst && { pageBreakBefore: true, spacing: { before: 0 } }),
  });
  return [
    heading,
    ...item.notes.map((note) => createParagraph(note, "Note", { keepNext: tables.length > 0 })),
    ...tables.flatMap((table, index) => (index > 0 ? [createSpacer(8), table] : [table])),
  ];
}
