import { Document, Packer } from "docx";
import { createOfficePackage } from "../archive/createOfficePackage";
import { PAGE } from "../pageLayout";
import { createWordFragments } from "./createWordFragments";
import { createSpacer } from "./wordElements";
import { createItem } from "./wordItems";
import { createPageFooter, createPageHeader } from "./wordPageMargins";
import { createWordStyles, toTwips } from "./wordStyles";
import { createSummary } from "./wordSummary";

const PAGE_PROPERTIES = {
  size: { width: toTwips(PAGE.width), height: toTwips(PAGE.height) },
  margin: {
    top: toTwips(PAGE.topMargin),
    bottom: toTwips(PAGE.bottomMargin),
    left: toTwips(PAGE.sideMargin),
    right: toTwips(PAGE.sideMargin),
    header: toTwips(PAGE.headerOffset),
    footer: toTwips(PAGE.footerOffset),
  },
};

/** Writes `reportDocument` as a .docx file at `outputUri`. */
export async function writeWordDocument(reportDocument, { options, ...output }) {
  const officePackage = createOfficePackage(output);
  const fragments = createWordFragments(officePackage);

  const children = createSummary(reportDocument, fragments);
  for (const [index, item] of reportDocument.items.entries()) {
    children.push(...createItem(item, { isFirst: index === 0, options, fragments }));
    await output.progress.yieldControl();
  }
  // A body must end in a paragraph, and one of full height could spill onto an empty page.
  children.push(createSpacer(1));

  const author = reportDocument.companyName || "Lotmark";
  const wordDocument = new Document({
    title: reportDocument.title,
    creator: author,
    lastModifiedBy: author,
    styles: createWordStyles(reportDocument, options),
    sections: [
      {
        properties: { page: PAGE_PROPERTIES },
        headers: { default: createPageHeader(reportDocument, officePackage.createPlaceholder) },
        footers: { default: createPageFooter(reportDocument) },
        children,
      },
    ],
  });
  await officePackage.write(await Packer.toArrayBuffer(wordDocument), fragments.patches);
}
