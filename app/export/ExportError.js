/** An expected export failure, which the Export screen explains by its `code`. */
export class ExportError extends Error {
  /** @param {"cancelled" | "diskFull" | "zipTooLarge" | "wordTooLarge" | "emailSizeUnreachable"} code */
  constructor(code, message, options) {
    super(message, options);
    this.name = "ExportError";
    this.code = code;
  }
}
