import { documentColors } from "../../theme";
import {
  CONTENT_WIDTH,
  COVER_BOX,
  COVER_GAP,
  fitImage,
  FONT_SIZES,
  PAGE,
  RESULT_WIDTH,
  SIGNATURE_BOX,
  SIGNATURE_GAP,
} from "../pageLayout";
import {
  drawHeading,
  drawParagraph,
  drawTable,
  layOutTable,
  measureParagraph,
  NOTE_STYLE,
} from "./pdfBlocks";

const RIGHT_EDGE = PAGE.sideMargin + CONTENT_WIDTH;
const BLOCK_SPACE = 12;
const RESULT_HEIGHT = 42;
/** Strokes are recorded in a box of this width, with the aspect ratio of SIGNATURE_BOX. */
const STROKE_BOX_WIDTH = 600;
const STROKE_WIDTH = 4.5;

function drawTitle(canvas, { documentType, title, result }) {
  const { pdf, y } = canvas;
  const x = PAGE.sideMargin;
  const width = result ? CONTENT_WIDTH - RESULT_WIDTH - COVER_GAP : CONTENT_WIDTH;
  const typeStyle = { tone: "accent", isBold: true, characterSpacing: 0.8 };
  canvas.drawText(documentType, { x, y: y + 2, width }, typeStyle);
  canvas.drawText(title, { x, y: pdf.y + 2, width }, { size: FONT_SIZES.title, isBold: true });
  canvas.y = Math.max(pdf.y, y + RESULT_HEIGHT) + BLOCK_SPACE;
  if (!result) return;

  const box = { x: RIGHT_EDGE - RESULT_WIDTH, y, width: RESULT_WIDTH, height: RESULT_HEIGHT };
  const style = { ...result, size: FONT_SIZES.result, align: "center" };
  const textHeight = canvas.measureText(result.text, box.width, style);
  canvas.fillBox(box, `${result.tone}Surface`);
  canvas.drawText(result.text, { ...box, y: y + (box.height - textHeight) / 2 }, style);
}

async function drawFields(canvas, { fieldTable, coverImage }, drawImage) {
  if (!coverImage) return drawTable(canvas, layOutTable(canvas, fieldTable));
  const size = fitImage(coverImage, COVER_BOX);
  const coverBottom = canvas.y + size.height;
  await drawImage(coverImage, { x: RIGHT_EDGE - size.width, y: canvas.y, ...size });
  drawTable(canvas, layOutTable(canvas, fieldTable, CONTENT_WIDTH - size.width - COVER_GAP));
  canvas.y = Math.max(canvas.y, coverBottom);
}

function drawSection(canvas, { heading, note, table, paragraphs = [] }) {
  const tableLayout = table && layOutTable(canvas, table);
  const noteHeight = note ? measureParagraph(canvas, note, NOTE_STYLE) : 0;
  const leadHeight = tableLayout?.leadHeight ?? 2 * measureParagraph(canvas, "");
  drawHeading(canvas, heading, noteHeight + leadHeight);
  if (note) drawParagraph(canvas, note, NOTE_STYLE);
  if (tableLayout) drawTable(canvas, tableLayout);
  for (const text of paragraphs) drawParagraph(canvas, text);
}

function drawStrokes(pdf, strokes, x, y) {
  pdf
    .save()
    .translate(x, y)
    .scale(SIGNATURE_BOX.width / STROKE_BOX_WIDTH);
  pdf.lineWidth(STROKE_WIDTH).lineCap("round").lineJoin("round");
  for (const points of strokes.filter((stroke) => stroke.length > 0)) {
    pdf.moveTo(...points[0]);
    // Includes the first point, so that a stroke of one point is a dot.
    for (const point of points) pdf.lineTo(...point);
  }
  pdf.stroke(documentColors.text).restore();
}

function drawSignatures(canvas, signatures) {
  const width = (CONTENT_WIDTH - SIGNATURE_GAP) / 2;
  const textHeights = signatures.map(({ role, caption }) =>
    canvas.measureText(`${role}\n${caption}`, width),
  );
  canvas.addSpace(BLOCK_SPACE);
  canvas.reserveHeight(SIGNATURE_BOX.height + Math.max(...textHeights) + BLOCK_SPACE);
  const lineY = canvas.y + SIGNATURE_BOX.height;
  signatures.forEach(({ role, caption, strokes }, index) => {
    const x = PAGE.sideMargin + index * (width + SIGNATURE_GAP);
    if (strokes) drawStrokes(canvas.pdf, strokes, x, canvas.y);
    canvas.drawRule({ x, y: lineY, width }, "textMuted");
    canvas.drawText(role, { x, y: lineY + 4, width }, NOTE_STYLE);
    canvas.drawText(caption, { x, y: canvas.pdf.y + 1, width });
  });
}

/** Draws the first page: title, fields, findings and signatures. */
export async function drawSummary(canvas, reportDocument, drawImage) {
  drawTitle(canvas, reportDocument);
  await drawFields(canvas, reportDocument, drawImage);
  for (const section of reportDocument.sections) drawSection(canvas, section);
  drawSignatures(canvas, reportDocument.signatures);
}
