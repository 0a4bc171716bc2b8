import ApiError, { parseApiError } from "./ApiError";
import { createAuthorizationHeaders, putFile } from "./putFile";

/** @typedef {import("./schema").components["schemas"]} Schemas */

function getMediaPath(id) {
  return `/media/${encodeURIComponent(id)}`;
}

/**
 * Sends the file at `uri` as a variant of the photo or attachment `entityId`.
 *
 * @returns {Promise<string>} The file's cloud id.
 */
export async function uploadMedia(context, { entityId, uri, quality, variant, editId }) {
  const params = { quality, variant, editId };
  const { cloudId } = await putFile(context, { path: getMediaPath(entityId), params, uri });
  return cloudId;
}

/** @returns {Promise<Schemas["MediaMetadata"]>} The size and MD5 of what downloadMedia gets. */
export async function fetchMediaMetadata({ api, signal }, { cloudId, quality }) {
  const path = `${getMediaPath(cloudId)}/metadata`;
  const { data } = await api.get(path, { params: { quality }, signal });
  return data;
}

export async function downloadMedia({ api, fileSystem, getToken }, { cloudId, quality, uri }) {
  const url = api.getUri({ url: getMediaPath(cloudId), params: { quality } });
  try {
    await fileSystem.download({ url, uri, headers: createAuthorizationHeaders(getToken) });
  } catch ({ status, message }) {
    throw status ? parseApiError(status, null) : new ApiError({ code: "network_error", message });
  }
}
