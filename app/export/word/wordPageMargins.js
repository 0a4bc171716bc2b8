import { Footer, Header, PageNumber, Paragraph, TableBorders, TextRun } from "docx";
import {
  CONTENT_WIDTH,
  fitImage,
  HEADER_TEXT_WIDTH,
  LOGO_BOX,
  LOGO_GAP,
  PAGE_NUMBER_WIDTH,
} from "../pageLayout";
import { createColumns, createImageRun, createParagraph, createSpacer } from "./wordElements";
import { RULE, toTwips } from "./wordStyles";

export function createPageHeader({ logo, companyName, headerText }, createPlaceholder) {
  const logoSize = logo && fitImage(logo, LOGO_BOX);
  const logoWidth = logo ? logoSize.width + LOGO_GAP : 0;
  const logoRun =
    logo &&
    createImageRun({ type: "jpg", data: createPlaceholder(logo), size: logoSize, name: "Logo" });
  const columns = [
    logo && { width: logoWidth, paragraph: new Paragraph({ children: [logoRun] }) },
    {
      width: CONTENT_WIDTH - logoWidth - HEADER_TEXT_WIDTH,
      paragraph: createParagraph(companyName, "Company"),
    },
    {
      width: HEADER_TEXT_WIDTH,
      paragraph: createParagraph(headerText, "Margin", { alignment: "right" }),
    },
  ].filter(Boolean);
  const table = createColumns(
    columns.map(({ width }) => width),
    columns.map(({ paragraph }) => ({
      verticalAlign: "center",
      margins: { bottom: toTwips(6) },
      children: [paragraph],
    })),
    { ...TableBorders.NONE, bottom: RULE },
  );
  return new Header({ children: [table, createSpacer(8)] });
}

export function createPageFooter({ footerText, locale: { t } }) {
  const pageNumberParts = [
    `${t("document.page")} `,
    PageNumber.CURRENT,
    ` ${t("document.pageOf")} `,
    PageNumber.TOTAL_PAGES,
  ];
  const pageNumber = new Paragraph({
    style: "Margin",
    alignment: "right",
    children: pageNumberParts.map((part) => new TextRun({ children: [part] })),
  });
  const table = createColumns(
    [CONTENT_WIDTH - PAGE_NUMBER_WIDTH, PAGE_NUMBER_WIDTH],
    [{ children: [createParagraph(footerText, "Margin")] }, { children: [pageNumber] }],
  );
  return new Footer({ children: [table, createSpacer(1)] });
}
