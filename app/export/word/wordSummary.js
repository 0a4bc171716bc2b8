import { HeadingLevel, Paragraph } from "docx";
import { renderSignatureImage } from "../images/renderSignatureImage";
import {
  CONTENT_WIDTH,
  COVER_BOX,
  COVER_GAP,
  fitImage,
  RESULT_WIDTH,
  SIGNATURE_BOX,
  SIGNATURE_GAP,
} from "../pageLayout";
import {
  createCellRun,
  createColumns,
  createDataTable,
  createImageRun,
  createParagraph,
  createSpacer,
} from "./wordElements";
import { getColor, RULE, toTwips } from "./wordStyles";

/** A table of its own, so that the box keeps its height beside a title of several lines. */
function createResultBox(result) {
  const [vertical, horizontal] = [toTwips(12), toTwips(6)];
  const cell = {
    shading: { fill: getColor(`${result.tone}Surface`) },
    margins: { top: vertical, bottom: vertical, left: horizontal, right: horizontal },
    children: [new Paragraph({ style: "Result", children: [createCellRun(result)] })],
  };
  return createColumns([RESULT_WIDTH], [cell]);
}

function createTitle({ documentType, title, result }) {
  const children = [createParagraph(documentType, "DocumentType"), createParagraph(title, "Title")];
  if (!result) return children;
  return [
    createColumns(
      [CONTENT_WIDTH - RESULT_WIDTH - COVER_GAP, COVER_GAP, RESULT_WIDTH],
      [{ children }, {}, { children: [createResultBox(result), createSpacer(1)] }],
    ),
  ];
}

function createFields({ fieldTable, coverImage, title }, fragments) {
  if (!coverImage) return createDataTable(fieldTable);
  const size = fitImage(coverImage, COVER_BOX);
  const tableWidth = CONTENT_WIDTH - size.width - COVER_GAP;
  const imageRun = fragments.formatImageRun({ image: coverImage, size, name: title });
  return createColumns(
    [tableWidth, COVER_GAP, size.width],
    [
      { children: [createDataTable(fieldTable, tableWidth), createSpacer(1)] },
      {},
      { children: [fragments.createMarker(`<w:p>${imageRun}</w:p>`)] },
    ],
  );
}

function createSection({ heading, note, table, paragraphs = [] }) {
  return [
    new Paragraph({ text: heading, heading: HeadingLevel.HEADING_1 }),
    note && createParagraph(note, "Note", { keepNext: true }),
    table && createDataTable(table),
    ...paragraphs.map((text) => createParagraph(text, "Remark")),
  ].filter(Boolean);
}

function createSignatureCell({ role, caption, strokes }) {
  const image = strokes && renderSignatureImage(strokes);
  const drawing = image
    ? new Paragraph({
        children: [
          createImageRun({ type: "png", data: image.bytes, size: image.size, name: role }),
        ],
      })
    : createSpacer(SIGNATURE_BOX.height);
  const line = { top: { ...RULE, color: getColor("textMuted"), space: 4 } };
  return {
    children: [
      drawing,
      createParagraph(role, "Note", { border: line, spacing: { after: toTwips(1) } }),
      createParagraph(caption),
    ],
  };
}

function createSignatures([first, second]) {
  const width = (CONTENT_WIDTH - SIGNATURE_GAP) / 2;
  return createColumns(
    [width, SIGNATURE_GAP, width],
    [createSignatureCell(first), {}, createSignatureCell(second)],
  );
}

/** Returns the elements of the first page: title, fields, findings and signatures. */
export function createSummary(reportDocument, fragments) {
  return [
    ...createTitle(reportDocument),
    createSpacer(12),
    createFields(reportDocument, fragments),
    ...reportDocument.sections.flatMap(createSection),
    createSpacer(12),
    createSignatures(reportDocument.signatures),
  ];
}
