import { HeadingLevel, Paragraph } from "docx";
import { createDataTable, createParagraph, createSpacer } from "./wordElements";
import { createPhotoTable } from "./wordPhotoTable";

/** Returns the elements of one item. The first item starts a page. */
export function createItem(item, { isFirst, options, fragments }) {
  const tables = [
    item.measurementTable && createDataTable(item.measurementTable),
    item.photos.length > 0 && createPhotoTable(item.photos, options, fragments),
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
