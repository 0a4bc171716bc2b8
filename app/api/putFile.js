import ApiError, { parseApiError } from "./ApiError";

const BASE_UPLOAD_TIMEOUT_MS = 60_000;
/** 10 kB/s: an upload that is slower than this has stalled. */
const MIN_UPLOAD_BYTES_PER_MS = 10;

export function createAuthorizationHeaders(getToken) {
  return { Authorization: `Bearer ${getToken()}` };
}

/** The native upload has no timeout, so a stalled one would never end. */
async function uploadWithTimeout(fileSystem, request, signal) {
  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  const timeoutMs =
    BASE_UPLOAD_TIMEOUT_MS + fileSystem.getSize(request.uri) / MIN_UPLOAD_BYTES_PER_MS;
  const timer = setTimeout(abortUpload, timeoutMs);
  signal.addEventListener("abort", abortUpload);
  if (signal.aborted) abortUpload();
  try {
    return await fileSystem.upload({ ...request, signal: controller.signal });
  } catch (error) {
    const code = signal.aborted ? "cancelled" : "network_error";
    throw new ApiError({ code, message: error.message });
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", abortUpload);
  }
}

/**
 * PUTs the file at `uri` with its MD5, and returns the parsed response. Files bypass axios, which
 * would read them into memory.
 */
export async function putFile(
  { api, fileSystem, getToken, signal },
  { path, params, uri, onProgress },
) {
  const request = {
    uri,
    url: api.getUri({ url: path, params: { md5: fileSystem.getMd5(uri), ...params } }),
    headers: {
      ...createAuthorizationHeaders(getToken),
      "Content-Type": "application/octet-stream",
    },
    onProgress,
  };
  const { status, body } = await uploadWithTimeout(fileSystem, request, signal);
  if (status !== 200) throw parseApiError(status, body);
  return JSON.parse(body);
}
