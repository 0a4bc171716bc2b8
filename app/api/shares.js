import { putFile } from "./putFile";

/** @typedef {import("./schema").components["schemas"]} Schemas */

function getSharePath(linkId) {
  return `/shares/${encodeURIComponent(linkId)}`;
}

/**
 * Uploads the file at `uri`. Repeating `linkId` returns the same link.
 *
 * @returns {Promise<Schemas["ShareLink"]>}
 */
export function createShareLink(context, { linkId, uri, fileName, onProgress }) {
  return putFile(context, { path: getSharePath(linkId), params: { fileName }, uri, onProgress });
}

/** Resolves once the link no longer works, also if it had already expired or been revoked. */
export async function revokeShareLink(api, linkId) {
  try {
    await api.delete(getSharePath(linkId));
  } catch (error) {
    if (error.code !== "share_not_found") throw error;
  }
}
