import { EMPTY_CELL } from "../model/cells";
import { fitImage } from "../pageLayout";
import { getColumnPoints } from "./createReportWorkbook";
import { estimateTextHeight, setCell, setRowHeight } from "./excelCells";

const THUMBNAIL_COLUMN_WIDTH = 25;
const THUMBNAIL_PADDING = 4;
const THUMBNAIL_BOX = {
  width: getColumnPoints(THUMBNAIL_COLUMN_WIDTH) - 2 * THUMBNAIL_PADDING,
  height: 90,
};

/** Adds a landscape sheet that is one table, whose `columnWeights` are widths in characters. */
function addTableSheet(workbook, name, { columnWeights, header, rows }, minContentHeight = 0) {
  const sheet = workbook.addSheet(name, { columnWidths: columnWeights, orientation: "landscape" });
  for (const cells of [header, ...rows]) {
    const row = sheet.addRow([]);
    const heights = cells.map((cell, index) => {
      setCell(row.getCell(index + 1), cell);
      return cell.value === undefined ? estimateTextHeight(cell.text, columnWeights[index]) : 0;
    });
    setRowHeight(row, Math.max(...heights, cells === header ? 0 : minContentHeight));
  }
  return sheet;
}

export function addMeasurementSheet(workbook, { sampleTable, locale: { t } }) {
  if (sampleTable.rows.length === 0) return;
  const sheet = addTableSheet(workbook, t("document.measurements"), sampleTable);
  sheet.autoFilter = { from: "A1", to: { row: 1, column: sampleTable.header.length } };
}

function listPhotoColumns({ stampDate, stampTime, stampGps }) {
  const createStampColumn = (key, width) => ({ key, width, getCell: (photo) => photo.stamps[key] });
  return [
    { key: "number", width: 7, getCell: ({ number }) => ({ text: `${number}`, value: number }) },
    { key: "photo", width: THUMBNAIL_COLUMN_WIDTH, getCell: () => EMPTY_CELL },
    { key: "item", width: 22, getCell: ({ itemName }) => ({ text: itemName }) },
    { key: "description", width: 24, getCell: ({ description }) => ({ text: description }) },
    { key: "name", width: 34, getCell: ({ name }) => ({ text: name }) },
    { key: "defect", width: 15, getCell: ({ classCell }) => classCell },
    stampDate && createStampColumn("date", 15),
    stampTime && createStampColumn("time", 9),
    stampGps && createStampColumn("latitude", 13),
    stampGps && createStampColumn("longitude", 13),
  ].filter(Boolean);
}

/** Adds a sheet with a row per photo. It has no filter, because Excel would not sort the images. */
export function addPhotoTableSheet(workbook, { items, locale: { t, cells } }, options) {
  const photos = items.flatMap((item) =>
    item.photos.map((photo) => ({ ...photo, itemName: item.name })),
  );
  if (photos.length === 0) return;
  const columns = listPhotoColumns(options);
  const table = {
    columnWeights: columns.map(({ width }) => width),
    header: cells.createHeader(...columns.map(({ key }) => key)),
    rows: photos.map((photo) => columns.map(({ getCell }) => getCell(photo) ?? EMPTY_CELL)),
  };
  const sheet = addTableSheet(
    workbook,
    t("document.photos"),
    table,
    THUMBNAIL_BOX.height + THUMBNAIL_PADDING,
  );
  const thumbnailColumn = columns.findIndex(({ key }) => key === "photo") + 1;
  photos.forEach(({ image }, index) => {
    const size = fitImage(image, THUMBNAIL_BOX);
    workbook.addImage(sheet.getCell(index + 2, thumbnailColumn), {
      image,
      size,
      left: THUMBNAIL_PADDING + (THUMBNAIL_BOX.width - size.width) / 2,
      top: THUMBNAIL_PADDING + (THUMBNAIL_BOX.height - size.height) / 2,
    });
  });
}
