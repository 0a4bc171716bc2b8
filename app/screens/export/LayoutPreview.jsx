import Svg, { Rect } from "react-native-svg";
import { colors, documentColors } from "../../theme";

const PAGE = { width: 62, height: 86, margin: 6, contentTop: 16 };
const CONTENT_WIDTH = PAGE.width - 2 * PAGE.margin;
const GAP = 2;

const createRange = (length) => Array.from({ length }, (_, index) => index);
const createPhoto = (x, y, width) => ({ x, y, width, height: width * 0.75, fill: colors.accent });
const createLine = (x, y, width, fill = documentColors.rule) => ({ x, y, width, height: 2, fill });

function createGrid(columnCount, widthPercent, top = PAGE.contentTop) {
  const cellWidth = (CONTENT_WIDTH - GAP * (columnCount - 1)) / columnCount;
  const photoWidth = (cellWidth * widthPercent) / 100;
  const rowHeight = photoWidth * 0.75 + 4;
  const rowCount = Math.floor((PAGE.height - top - GAP) / rowHeight);
  return createRange(rowCount * columnCount).flatMap((index) => {
    const x =
      PAGE.margin + (index % columnCount) * (cellWidth + GAP) + (cellWidth - photoWidth) / 2;
    const y = top + Math.floor(index / columnCount) * rowHeight;
    return [createPhoto(x, y, photoWidth), createLine(x, y + rowHeight - 3.5, photoWidth * 0.7)];
  });
}

function createItemTable() {
  return createRange(5).flatMap((index) => {
    const y = PAGE.contentTop + index * 13;
    return [createLine(PAGE.margin, y + 4, 12), createLine(21, y + 4, 17), createPhoto(42, y, 14)];
  });
}

function createDefectSummary() {
  const classRows = [documentColors.danger, documentColors.major, documentColors.minor].flatMap(
    (fill, index) => {
      const y = PAGE.contentTop + 2 + index * 8;
      return [createLine(PAGE.margin, y, 10, fill), createLine(19, y, 26), createLine(49, y, 7)];
    },
  );
  return [...classRows, ...createGrid(3, 100, 46)];
}

function createShapes({ format, excelLayout, columnCount, imageWidthPercent }) {
  if (format !== "xlsx") return createGrid(columnCount, imageWidthPercent);
  if (excelLayout === "itemTable") return createItemTable();
  return excelLayout === "defectSummary" ? createDefectSummary() : createGrid(3, 100);
}

/** A small drawing of a page with the chosen layout. */
export default function LayoutPreview({ options }) {
  return (
    <Svg width={PAGE.width} height={PAGE.height} aria-hidden>
      <Rect width={PAGE.width} height={PAGE.height} rx={6} fill={documentColors.paper} />
      <Rect x={PAGE.margin} y={7} width={28} height={4} rx={2} fill={documentColors.text} />
      {createShapes(options).map((shape, index) => (
        <Rect key={index} rx={1} {...shape} />
      ))}
    </Svg>
  );
}
