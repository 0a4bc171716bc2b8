import { BorderStyle } from "docx";
import { documentColors } from "../../theme";
import {
  FONT_SIZES,
  getCaptionFontSizes,
  getCaptionIndent,
  getCompanyFontSize,
  PIXELS_PER_POINT,
} from "../pageLayout";

// Present on every client's computer, and it covers Vietnamese.
const FONT_FAMILY = "Arial";
const LANGUAGE_TAGS = { en: "en-GB", vi: "vi-VN" };

export const toTwips = (points) => Math.round(points * 20);
export const toPixels = (points) => points * PIXELS_PER_POINT;
export const getColor = (tone) => documentColors[tone].slice(1);

export const RULE = { style: BorderStyle.SINGLE, size: 4, color: getColor("rule") };

function createRunStyle(points, tone, isBold = false) {
  return { size: points * 2, color: getColor(tone), bold: isBold };
}

function createParagraphStyle(id, name, run, paragraph) {
  return { id, name, basedOn: "Normal", quickFormat: true, run, paragraph };
}

/** Returns the document's styles. Paragraphs name one, which keeps the XML small and editable. */
export function createWordStyles({ locale: { language }, companyName }, options) {
  const captionSizes = getCaptionFontSizes(options.columnCount);
  const indent = { left: toTwips(getCaptionIndent(options)) };
  const company = getCompanyFontSize(companyName);
  const { title, result, heading, body, small } = FONT_SIZES;
  return {
    default: {
      document: {
        run: {
          ...createRunStyle(body, "text"),
          font: FONT_FAMILY,
          language: { value: LANGUAGE_TAGS[language] },
        },
      },
      title: { run: createRunStyle(title, "text", true) },
      heading1: {
        run: createRunStyle(heading, "text", true),
        paragraph: {
          keepNext: true,
          keepLines: true,
          outlineLevel: 0,
          spacing: { before: toTwips(14), after: toTwips(5) },
        },
      },
    },
    paragraphStyles: [
      { id: "Normal", name: "Normal", quickFormat: true },
      createParagraphStyle(
        "DocumentType",
        "Document Type",
        { ...createRunStyle(body, "accent", true), characterSpacing: 16 },
        { spacing: { after: toTwips(2) } },
      ),
      createParagraphStyle("Result", "Result", createRunStyle(result, "text", true), {
        alignment: "center",
      }),
      createParagraphStyle("Company", "Company", createRunStyle(company, "text", true)),
      createParagraphStyle("Margin", "Margin Text", createRunStyle(small, "textMuted")),
      createParagraphStyle("Note", "Note", createRunStyle(body, "textMuted"), {
        spacing: { after: toTwips(4) },
      }),
      createParagraphStyle("Remark", "Remark", {}, { spacing: { after: toTwips(3), line: 264 } }),
      createParagraphStyle("Photo", "Photo", {}, { alignment: "center" }),
      createParagraphStyle("Caption", "caption", createRunStyle(captionSizes.name, "text", true), {
        indent,
        spacing: { before: toTwips(3), after: toTwips(1) },
      }),
      createParagraphStyle("Stamp", "Stamp", createRunStyle(captionSizes.stamp, "textMuted"), {
        indent,
      }),
    ],
  };
}
