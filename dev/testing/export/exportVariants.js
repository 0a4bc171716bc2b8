import { readExcelFile, readPdfFile, readWordFile } from "../../../e2e/support/exportedFiles";

/** Each kind of document, for `describe.each`. */
export const EXPORT_VARIANTS = [
  { name: "Word", options: { format: "docx" }, readFile: readWordFile },
  { name: "PDF", options: { format: "pdf" }, readFile: readPdfFile },
  ...["photoGrid", "itemTable", "defectSummary"].map((excelLayout) => ({
    name: `Excel ${excelLayout}`,
    options: { format: "xlsx", excelLayout },
    readFile: readExcelFile,
  })),
];
