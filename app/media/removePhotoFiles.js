/** Removes the original of a photo or attachment, its edited copy, and the renditions of both. */
export function removePhotoFiles({ fileSystem, mediaStorage }, row) {
  mediaStorage.removeRenditions(row);
  if (row.editId) mediaStorage.removeRenditions({ ...row, editId: null });
  for (const path of [row.editedPath, row.originalPath].filter(Boolean)) {
    fileSystem.remove(mediaStorage.getUri(path));
  }
}
