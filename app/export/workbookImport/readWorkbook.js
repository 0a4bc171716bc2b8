import WorkbookError from "./WorkbookError";

const MAX_FILE_BYTES = 10e6;

/** Resolves to the sheets of the workbook at `uri`, or rejects with a WorkbookError. */
export async function readWorkbook(fileSystem, uri) {
  if (fileSystem.getSize(uri) > MAX_FILE_BYTES) throw new WorkbookError("fileTooLarge");
  // Required here, so that exceljs is evaluated at the first import and not at start-up.
  const { parseWorkbook } = require("./parseWorkbook");
  const sheets = await parseWorkbook(await fileSystem.readBytes(uri)).catch((cause) => {
    throw cause instanceof WorkbookError ? cause : new WorkbookError("damaged", { cause });
  });
  if (sheets.length === 0) throw new WorkbookError("empty");
  return sheets;
}
