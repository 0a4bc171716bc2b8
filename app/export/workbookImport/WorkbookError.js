/**
 * A workbook that cannot be imported. `code` is "fileTooLarge", "unpackedTooLarge", "tooManyRows",
 * "oldFormat", "passwordProtected", "damaged" or "empty".
 */
export default class WorkbookError extends Error {
  constructor(code, options) {
    super(`The workbook was refused: ${code}`, options);
    this.code = code;
  }
}
