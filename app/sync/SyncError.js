/** A failure that this phone detected itself. Like an ApiError, it is translated by `code`. */
export default class SyncError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = "SyncError";
    this.code = code;
  }
}
