/** A capture that failed for a known cause, which `code` names. */
export class CaptureError extends Error {
  /** @param {"diskFull" | "emptyFile" | "timeout"} code */
  constructor(code, message, options) {
    super(message, options);
    this.code = code;
  }
}
