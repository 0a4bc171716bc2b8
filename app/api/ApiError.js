/** A failed request. `code` selects the text in the `errors` translations. */
export default class ApiError extends Error {
  /** @param {{ code: string, message: string, status?: number | null }} details */
  constructor({ code, message, status = null }) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    /** The HTTP status, or null if no response arrived. */
    this.status = status;
  }
}

/** Returns the ApiError for an error response. `body` is parsed JSON or the response text. */
export function parseApiError(status, body) {
  const { code, message } = (typeof body === "string" ? parseJsonOrNull(body) : body) ?? {};
  if (typeof code === "string") return new ApiError({ code, message, status });
  // The response came from a proxy in front of the server.
  const proxyCode = status === 413 ? "request_too_large" : "server_error";
  return new ApiError({ code: proxyCode, message: `HTTP status ${status}`, status });
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
