import { DEFECT_CLASSES } from "../../domain/aql";
import { createOfficePackage } from "../archive/createOfficePackage";
import { addPhotoGridSheet } from "./addPhotoGridSheet";
import { addSummarySheet } from "./addSummarySheet";
import { addMeasurementSheet, addPhotoTableSheet } from "./addTableSheets";
import { createReportWorkbook } from "./createReportWorkbook";

const FONT_ELEMENT_ORDER = ["b", "sz", "color", "name", "family", "scheme"];

/** Corrections of two schema violations in exceljs's output. The first makes Excel ask to repair. */
const SKELETON_PATCHES = [
  {
    pathPattern: /^xl\/drawings\/drawing\d+\.xml$/,
    patchXml: (xml) =>
      xml.replaceAll('<xdr:oneCellAnchor editAs="oneCell">', "<xdr:oneCellAnchor>"),
  },
  {
    pathPattern: /^xl\/styles\.xml$/,
    patchXml: (xml) => xml.replace(/<font>(.*?)<\/font>/g, sortFontElements),
  },
];

function sortFontElements(_match, content) {
  const getIndex = (element) => FONT_ELEMENT_ORDER.indexOf(element.match(/\w+/)[0]);
  const elements = content.match(/<[^>]+>/g).sort((a, b) => getIndex(a) - getIndex(b));
  return `<font>${elements.join("")}</font>`;
}

const LAYOUTS = {
  photoGrid(workbook, reportDocument) {
    for (const item of reportDocument.items) addPhotoGridSheet(workbook, item);
    addMeasurementSheet(workbook, reportDocument);
  },

  itemTable(workbook, reportDocument, options) {
    addPhotoTableSheet(workbook, reportDocument, options);
    addMeasurementSheet(workbook, reportDocument);
  },

  defectSummary(workbook, { items, locale: { t } }) {
    const allPhotos = items.flatMap((item) => item.photos);
    for (const defectClass of DEFECT_CLASSES) {
      const heading = t(`document.classHeadings.${defectClass}`);
      const photos = allPhotos.filter((photo) => photo.defectClass === defectClass);
      if (photos.length > 0) addPhotoGridSheet(workbook, { heading, photos });
    }
  },
};

/** Writes `reportDocument` as an .xlsx file at `outputUri`, in `options.excelLayout`. */
export async function writeExcelDocument(reportDocument, { options, ...output }) {
  const officePackage = createOfficePackage(output);
  const workbook = createReportWorkbook(reportDocument, officePackage.createPlaceholder);
  addSummarySheet(workbook, reportDocument);
  LAYOUTS[options.excelLayout](workbook, reportDocument, options);
  await output.progress.yieldControl();
  await officePackage.write(await workbook.writeSkeleton(), SKELETON_PATCHES);
}
