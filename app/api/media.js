import { parseApiError } from "./ApiError";

/** @typedef {import("./schema").components["schemas"]} Schemas */

const BASE_UPLOAD_TIMEOUT_MS = 60_000;
/** 10 kB/s: an upload that is slower than this has stalled. */
const MIN_UPLOAD_BYTES_PER_MS = 10;

function createHeaders(getToken) {
  return { Authorization: `Bearer ${getToken()}` };
}

function getMediaPath(id) {
  return `/media/${encodeURIComponent(id)}`;
}

/** The native upload has no timeout, so a stalled one would block every later file. */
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
  } finally {
    clearTimeout(timer);
    signal.removeEventListener("abort", abortUpload);
  }
}

/**
 * Sends the file at `uri` as a variant of the photo or attachment `entityId`. Files bypass axios,
 * which would read them into memory.
 *
 * @returns {Promise<string>} The file's cloud id.
 */
export async function uploadMedia(
  { api, fileSystem, getToken, signal },
  { entityId, uri, quality, variant, editId },
) {
  const params = { md5: fileSystem.getMd5(uri), quality, variant, editId };
  const request = {
    uri,
    url: api.getUri({ url: getMediaPath(entityId), params }),
    headers: { ...createHeaders(getToken), "Content-Type": "application/octet-stream" },
  };
  const { status, body } = await uploadWithTimeout(fileSystem, request, signal);
  if (status !== 200) throw parseApiError(status, body);
  return JSON.parse(body).cloudId;
}

/** @returns {Promise<Schemas["MediaMetadata"]>} The size and MD5 of what downloadMedia gets. */
export async function fetchMediaMetadata({ api, signal }, { cloudId, quality }) {
  const path = `${getMediaPath(cloudId)}/metadata`;
  const { data } = await api.get(path, { params: { quality }, signal });
  return data;
}

export async function downloadMedia({ api, fileSystem, getToken }, { cloudId, quality, uri }) {
  const url = api.getUri({ url: getMediaPath(cloudId), params: { quality } });
  await fileSystem.download({ url, uri, headers: createHeaders(getToken) });
}
