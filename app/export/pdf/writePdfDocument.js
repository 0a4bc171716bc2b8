import "./installFontTextDecoder";
import PDFDocument from "pdfkit";
import boldFont from "../../../assets/fonts/Inter-SemiBold.ttf";
import regularFont from "../../../assets/fonts/Inter-Regular.ttf";
import { readJpegWithoutMetadata } from "../images/jpegFile";
import { PAGE } from "../pageLayout";
import { createGlyphFallback } from "./createGlyphFallback";
import { createPdfCanvas } from "./createPdfCanvas";
import { drawItems } from "./pdfItems";
import { drawPageMargins } from "./pdfPageMargins";
import { drawSummary } from "./pdfSummary";

function createPdf({ title, companyName, locale }, { regularBytes, boldBytes }) {
  const { topMargin, bottomMargin, sideMargin } = PAGE;
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: { top: topMargin, bottom: bottomMargin, left: sideMargin, right: sideMargin },
    // Without a font of ours, pdfkit would load Helvetica, which its browser build lacks.
    font: regularBytes,
    // Holds the text of each page until "Page 1 of 17" is known. Photos are written at once.
    bufferPages: true,
    pdfVersion: "1.4",
    lang: locale.language,
    displayTitle: true,
    info: { Title: title, Author: companyName, Creator: "Lotmark" },
  });
  pdf.registerFont("regular", regularBytes);
  pdf.registerFont("bold", boldBytes);
  return pdf;
}

/**
 * Writes `reportDocument` as a PDF at `outputUri`, holding one photo in memory at a time. Resolves
 * to `{ unsupportedCharacters }`, the characters of the report that the font lacks.
 */
export async function writePdfDocument(
  reportDocument,
  { fileSystem, outputUri, options, progress },
) {
  const regularBytes = await fileSystem.readAsset(regularFont);
  const boldBytes = await fileSystem.readAsset(boldFont);
  const pdf = createPdf(reportDocument, { regularBytes, boldBytes });
  // Both weights cover the same characters.
  const glyphFallback = createGlyphFallback(regularBytes);
  const canvas = createPdfCanvas(pdf, glyphFallback);
  const pendingChunks = [];
  const endPromise = new Promise((resolve) => pdf.on("end", resolve));
  pdf.on("data", (chunk) => pendingChunks.push(chunk));
  const writer = await fileSystem.openWriter(outputUri);

  async function writePendingChunks() {
    for (const chunk of pendingChunks.splice(0)) await writer.write(chunk);
  }

  // pdfkit embeds an opened image once and then releases its bytes, so this map stays small.
  const openedImages = new Map();
  async function drawImage(image, { x, y, width, height }) {
    await writePendingChunks();
    if (!openedImages.has(image)) {
      openedImages.set(image, pdf.openImage(await readJpegWithoutMetadata(fileSystem, image.uri)));
    }
    pdf.image(openedImages.get(image), x, y, { width, height });
  }

  try {
    await drawSummary(canvas, reportDocument, drawImage);
    await drawItems(canvas, reportDocument.items, { options, drawImage, progress });
    await drawPageMargins(canvas, reportDocument, { drawImage, progress });
    pdf.end();
    await endPromise;
    await writePendingChunks();
  } finally {
    await writer.close();
  }
  return { unsupportedCharacters: glyphFallback.listUnsupported() };
}
