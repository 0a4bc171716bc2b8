import { DEFECT_CLASSES } from "../../domain/aql";
import { createOfficePackage } from "../archive/createOfficePackage";
import { addPhotoGridSheet } from "./addPhotoGridSheet";
import { addSummarySheet } from "./addSummarySheet";
import { addMeasurementSheet, addPhotoTableSheet } from "./addTableSheets";
import { createReportWorkbook } from "./createReportWorkbook";

/** Corrections of two schema violations in exceljs's output. The first makes Excel ask to repair. */
const SKELETON_PATCHES = [
  {
    pathPattern: /^xl\/drawings\/drawing\d+\.xml$/,
    patchXml: (xml) =>
      xml.replaceAll('<xdr:oneCellAnchor editAs="oneCell">', "<xdr:oneCellAnchor>"),
  },
  {
    pathPattern: /^xl\/(styles|sharedStrings)\.xml$/,
    patchXml: (xml) => xml.replace(/<(font|rPr)>(.*?)<\/\1>/g, moveFontSizeFirst),
  },
];

/** The schema orders a font's children as bold, size, color, name. */
function moveFontSizeFirst(_match, tagName, children) {
  const size = children.match(/<sz [^>]*>/)[0];
  const otherChildren = children.replace(size, "").replace(/^(<b\/>)?/, `$1${size}`);
  return `<${tagName}>${otherChildren}</${tagName}>`;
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
