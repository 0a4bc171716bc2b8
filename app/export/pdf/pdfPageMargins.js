import {
  CONTENT_WIDTH,
  fitImage,
  FONT_SIZES,
  getCompanyFontSize,
  HEADER_TEXT_WIDTH,
  LOGO_BOX,
  LOGO_GAP,
  PAGE,
  PAGE_NUMBER_WIDTH,
} from "../pageLayout";

const RIGHT_EDGE = PAGE.sideMargin + CONTENT_WIDTH;
const HEADER_CENTER = PAGE.headerOffset + LOGO_BOX.height / 2;
const MARGIN_STYLE = { size: FONT_SIZES.small, tone: "textMuted" };

function drawCenteredText(canvas, text, { x, width }, style) {
  const y = HEADER_CENTER - canvas.measureText(text, width, style) / 2;
  canvas.drawText(text, { x, y, width }, style);
}

async function drawHeader(canvas, { logo, companyName, headerText }, drawImage) {
  let x = PAGE.sideMargin;
  if (logo) {
    const size = fitImage(logo, LOGO_BOX);
    await drawImage(logo, { x, y: HEADER_CENTER - size.height / 2, ...size });
    x += size.width + LOGO_GAP;
  }
  const textLeft = RIGHT_EDGE - HEADER_TEXT_WIDTH;
  const companyStyle = { size: getCompanyFontSize(companyName), isBold: true };
  const textStyle = { ...MARGIN_STYLE, align: "right" };
  drawCenteredText(canvas, companyName, { x, width: textLeft - x }, companyStyle);
  drawCenteredText(canvas, headerText, { x: textLeft, width: HEADER_TEXT_WIDTH }, textStyle);
  const ruleY = PAGE.headerOffset + LOGO_BOX.height + 8;
  canvas.drawRule({ x: PAGE.sideMargin, y: ruleY, width: CONTENT_WIDTH });
}

function drawFooter(canvas, footerText, pageNumberText) {
  const y = PAGE.height - PAGE.footerOffset - FONT_SIZES.small;
  const width = CONTENT_WIDTH - PAGE_NUMBER_WIDTH;
  canvas.drawText(footerText, { x: PAGE.sideMargin, y, width }, MARGIN_STYLE);
  canvas.drawText(
    pageNumberText,
    { x: PAGE.sideMargin + width, y, width: PAGE_NUMBER_WIDTH },
    { ...MARGIN_STYLE, align: "right" },
  );
}

/** Draws the header and footer of every page, once the number of pages is known. */
export async function drawPageMargins(canvas, reportDocument, { drawImage, progress }) {
  const { pdf } = canvas;
  const { t } = reportDocument.locale;
  const pageCount = pdf.bufferedPageRange().count;
  for (let index = 0; index < pageCount; index += 1) {
    // Without its bottom margin, text in the footer does not start a new page.
    pdf.switchToPage(index).margins.bottom = 0;
    await drawHeader(canvas, reportDocument, drawImage);
    const pageNumberText = `${t("document.page")} ${index + 1} ${t("document.pageOf")} ${pageCount}`;
    drawFooter(canvas, reportDocument.footerText, pageNumberText);
    await progress.yieldControl();
  }
}
