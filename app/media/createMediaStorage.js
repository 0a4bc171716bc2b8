import { createTaskQueue } from "../utils/createTaskQueue";

/** Resized copies of a photo. They are upright, hold no EXIF, and are rebuilt when missing. */
export const RENDITIONS = {
  thumbnail: { maxDimension: 400, quality: 0.7 },
  medium: { maxDimension: 1280, quality: 0.75 },
  high: { maxDimension: 2048, quality: 0.8 },
};

const EXTENSIONS = { photo: "jpg", video: "mp4", pdf: "pdf" };

export function getFileExtension(kind) {
  return EXTENSIONS[kind];
}

/** Returns the relative path for the original of a photo, video or attachment. */
export function getOriginalPath({ id, kind }) {
  return `originals/${id}.${getFileExtension(kind)}`;
}

export function getEditedPath(editId) {
  return `edits/${editId}.jpg`;
}

/** Returns the path of the version that users see, or null while this phone lacks its file. */
export function getCurrentPath(photo) {
  return photo.editId ? photo.editedPath : photo.originalPath;
}

/** Returns the relative path of the rendition `size` of the photo's current version. */
export function getRenditionPath(photo, size) {
  return `renditions/${size}/${photo.editId ?? photo.id}.jpg`;
}

/**
 * One account's files. Rows store paths relative to the account's directory, because iOS moves
 * the document directory on update.
 */
export function createMediaStorage({ accountId, fileSystem, imageProcessor }) {
  // One image is decoded at a time, which bounds memory use on a small phone.
  const runInQueue = createTaskQueue();

  function getUri(relativePath) {
    return `${fileSystem.documentDirectoryUri}accounts/${accountId}/${relativePath}`;
  }

  function hasCurrentFile(photo) {
    const path = getCurrentPath(photo);
    return Boolean(path) && fileSystem.exists(getUri(path));
  }

  /** Returns the URI of the rendition if it exists, and null otherwise. */
  function findRendition(photo, size) {
    const uri = getUri(getRenditionPath(photo, size));
    return fileSystem.exists(uri) ? uri : null;
  }

  async function writeRendition(photo, size) {
    const uri = getUri(getRenditionPath(photo, size));
    const mediumUri = size === "thumbnail" ? findRendition(photo, "medium") : null;
    const temporaryUri = `${uri}.tmp`;
    const request = {
      sourceUri: mediumUri ?? getUri(getCurrentPath(photo)),
      outputUri: temporaryUri,
      ...RENDITIONS[size],
    };
    if (photo.kind === "video" && !mediumUri) await imageProcessor.extractVideoFrame(request);
    else await imageProcessor.transformImage(request);
    await fileSystem.move(temporaryUri, uri);
    return uri;
  }

  /**
   * Resolves to the URI of the rendition, building it first if it is missing. A video's is its
   * first frame. Resolves to null if `signal` was aborted before the build's turn came.
   */
  async function ensureRendition(photo, size, { signal } = {}) {
    return (
      findRendition(photo, size) ??
      runInQueue(() =>
        signal?.aborted ? null : (findRendition(photo, size) ?? writeRendition(photo, size)),
      )
    );
  }

  /** Builds the renditions that the gallery and the default export read. */
  async function prepareRenditions(photo) {
    await ensureRendition(photo, "medium");
    await ensureRendition(photo, "thumbnail");
  }

  function removeRenditions(photo) {
    for (const size of Object.keys(RENDITIONS)) {
      fileSystem.remove(getUri(getRenditionPath(photo, size)));
    }
  }

  return {
    getUri,
    hasCurrentFile,
    findRendition,
    ensureRendition,
    prepareRenditions,
    removeRenditions,
  };
}
