import { documentColors } from "../../theme";
import { FONT_SIZES, PAGE } from "../pageLayout";

export const CONTENT_BOTTOM = PAGE.height - PAGE.bottomMargin;
const RULE_WIDTH = 0.5;

/**
 * Drawing and pagination on a pdfkit document. A `style` is `{ size, tone, isBold }`, as in a Cell,
 * and may carry pdfkit's `align` and `characterSpacing`. `canvas.y` is where content continues.
 */
export function createPdfCanvas(pdf, { replaceUnsupported }) {
  const canvas = { pdf, y: PAGE.topMargin };

  function selectFont({ size = FONT_SIZES.body, isBold }) {
    return pdf.font(isBold ? "bold" : "regular", size);
  }

  function getTextOptions(width, { align, characterSpacing, continued }) {
    return { width, align, characterSpacing, continued };
  }

  canvas.measureText = (text, width, style = {}) =>
    selectFont(style).heightOfString(replaceUnsupported(text), getTextOptions(width, style));

  /** Draws wrapped text, which continues on a new page if it reaches the bottom margin. */
  canvas.drawText = (text, { x, y, width }, style = {}) => {
    selectFont(style)
      .fillColor(documentColors[style.tone ?? "text"])
      .text(replaceUnsupported(text), x, y, getTextOptions(width, style));
  };

  /** Appends to text that was drawn with `continued` in its style. */
  canvas.continueText = (text, tone) => {
    pdf.fillColor(documentColors[tone]).text(text, { continued: false });
  };

  canvas.fillBox = ({ x, y, width, height }, tone) => {
    pdf.rect(x, y, width, height).fill(documentColors[tone]);
  };

  canvas.strokeBox = ({ x, y, width, height }) => {
    pdf.lineWidth(RULE_WIDTH).rect(x, y, width, height).stroke(documentColors.rule);
  };

  canvas.drawRule = ({ x, y, width }, tone = "rule") => {
    pdf
      .lineWidth(RULE_WIDTH)
      .moveTo(x, y)
      .lineTo(x + width, y)
      .stroke(documentColors[tone]);
  };

  canvas.addPage = () => {
    pdf.addPage();
    canvas.y = PAGE.topMargin;
  };

  /** Starts a page unless `height` fits on this one or this one is empty. Returns whether it did. */
  canvas.reserveHeight = (height) => {
    const isNewPage = canvas.y + height > CONTENT_BOTTOM && canvas.y > PAGE.topMargin;
    if (isNewPage) canvas.addPage();
    return isNewPage;
  };

  /** Moves down by `height`, except at the top of a page. */
  canvas.addSpace = (height) => {
    if (canvas.y > PAGE.topMargin) canvas.y += height;
  };

  return canvas;
}
