import ExcelJS from "exceljs";

/** Resolves to the bytes of an .xlsx file with one sheet per entry of `rowsBySheetName`. */
export async function createWorkbook(rowsBySheetName) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(rowsBySheetName))
    workbook.addWorksheet(name).addRows(rows);
  return workbook.xlsx.writeBuffer();
}
