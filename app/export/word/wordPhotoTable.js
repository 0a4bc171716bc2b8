import {
  CONTENT_WIDTH,
  getImageWidth,
  getStampLines,
  layOutPhotoRows,
  PHOTO_PADDING,
} from "../pageLayout";
import { escapeXml } from "./createWordFragments";
import { getColor, RULE, toTwips } from "./wordStyles";

const SIDES = ["top", "left", "bottom", "right"];
const BORDERS = [...SIDES, "insideH", "insideV"]
  .map((side) => `<w:${side} w:val="${RULE.style}" w:sz="${RULE.size}" w:color="${RULE.color}"/>`)
  .join("");
const CELL_MARGINS = SIDES.map(
  (side) => `<w:${side} w:w="${toTwips(PHOTO_PADDING)}" w:type="dxa"/>`,
).join("");

function formatRun(text, tone) {
  const properties = tone ? `<w:rPr><w:color w:val="${getColor(tone)}"/></w:rPr>` : "";
  return `<w:r>${properties}<w:t xml:space="preserve">${escapeXml(text)}</w:t></w:r>`;
}

function formatParagraph(style, runs, properties = "") {
  return `<w:p><w:pPr><w:pStyle w:val="${style}"/>${properties}</w:pPr>${runs}</w:p>`;
}

function formatPhoto({ photo, size }, { imageHeight, columnCount, fragments }) {
  const { image, name, caption, classCell, classSuffix, stamps } = photo;
  // Centers a shorter photo, so that the captions of a row line up.
  const margin = toTwips((imageHeight - size.height) / 2);
  const spacing = margin > 0 ? `<w:spacing w:before="${margin}" w:after="${margin}"/>` : "";
  const classRun = classCell ? formatRun(classSuffix, classCell.tone) : "";
  return [
    formatParagraph("Photo", fragments.formatImageRun({ image, size, name }), spacing),
    formatParagraph("Caption", formatRun(caption) + classRun),
    ...getStampLines(stamps, columnCount).map((line) => formatParagraph("Stamp", formatRun(line))),
  ].join("");
}

/** A photo and its caption share a cell of a row that cannot split, so they share a page. */
export function createPhotoTable(photos, options, fragments) {
  const { columnCount } = options;
  const columnWidth = toTwips(CONTENT_WIDTH / columnCount);

  function formatRow({ cells, imageHeight }) {
    const cellsXml = Array.from({ length: columnCount }, (_, index) => {
      const content = cells[index]
        ? formatPhoto(cells[index], { imageHeight, columnCount, fragments })
        : "<w:p/>";
      return `<w:tc><w:tcPr><w:tcW w:w="${columnWidth}" w:type="dxa"/></w:tcPr>${content}</w:tc>`;
    });
    return `<w:tr><w:trPr><w:cantSplit/></w:trPr>${cellsXml.join("")}</w:tr>`;
  }

  const parts = [
    `<w:tbl><w:tblPr><w:tblW w:w="${columnWidth * columnCount}" w:type="dxa"/>`,
    `<w:tblBorders>${BORDERS}</w:tblBorders><w:tblLayout w:type="fixed"/>`,
    `<w:tblCellMar>${CELL_MARGINS}</w:tblCellMar></w:tblPr>`,
    `<w:tblGrid>${`<w:gridCol w:w="${columnWidth}"/>`.repeat(columnCount)}</w:tblGrid>`,
    ...layOutPhotoRows(photos, columnCount, getImageWidth(options)).map(formatRow),
    "</w:tbl>",
  ];
  return fragments.createMarker(parts.join(""));
}
