import { ImageFormat } from "@shopify/react-native-skia";
import { getRow, updateRow } from "../database/applyLocalChange";
import { isCropped } from "../domain/editGeometry";
import { getCurrentPath, getEditedPath } from "./createMediaStorage";
import { applyRotation, drawMarks } from "./drawMarks";
import { loadLabelFont } from "./labelFont";
import { decodeImage, renderImage } from "./renderImage";

const JPEG_QUALITY = 0.92;

const NO_EDIT = { editId: null, editedPath: null, editedWidth: null, editedHeight: null };

async function drawMarksOnFile(fileSystem, uri, edit) {
  const font = await loadLabelFont(fileSystem);
  const image = decodeImage(await fileSystem.readBytes(uri));
  try {
    const output = {
      width: image.width(),
      height: image.height(),
      format: ImageFormat.JPEG,
      quality: Math.round(JPEG_QUALITY * 100),
    };
    const bytes = renderImage(output, (canvas) => {
      canvas.drawImage(image, 0, 0);
      canvas.translate(-edit.crop.x, -edit.crop.y);
      applyRotation(canvas, edit);
      drawMarks(canvas, edit.marks, font);
    });
    await fileSystem.writeBytes(uri, bytes);
  } finally {
    image.dispose();
  }
}

function removeEditFiles({ mediaStorage, fileSystem }, photo) {
  if (!photo.editId) return;
  fileSystem.remove(mediaStorage.getUri(getEditedPath(photo.editId)));
  mediaStorage.removeRenditions(photo);
}

/**
 * Writes a full-resolution copy of the version `photo` with `edit` applied (see
 * domain/editGeometry.js), and makes it the current version. The original is only read.
 *
 * @param {object} context `{ database, mediaStorage, fileSystem, imageProcessor }`.
 * @returns The updated row.
 */
export async function savePhotoEdit(context, photo, edit) {
  const { database, mediaStorage, fileSystem, imageProcessor } = context;
  const editId = database.createId();
  const editedPath = getEditedPath(editId);
  const outputUri = mediaStorage.getUri(editedPath);
  const hasMarks = edit.marks.length > 0;
  let previousPhoto;
  let editedPhoto;

  try {
    const { width, height } = await imageProcessor.transformImage({
      sourceUri: mediaStorage.getUri(getCurrentPath(photo)),
      outputUri,
      rotation: edit.rotation,
      crop: isCropped(edit) ? edit.crop : undefined,
      // Drawing the marks encodes the image a second time.
      quality: hasMarks ? 1 : JPEG_QUALITY,
    });
    if (hasMarks) await drawMarksOnFile(fileSystem, outputUri, edit);

    previousPhoto = getRow(database, "photo", photo.id);
    editedPhoto = updateRow(database, "photo", photo.id, {
      editId,
      editedPath,
      editedWidth: width,
      editedHeight: height,
      editedCloudId: null,
    });
  } catch (error) {
    fileSystem.remove(outputUri);
    throw error;
  }

  removeEditFiles(context, previousPhoto);
  return editedPhoto;
}

/**
 * Makes the original the current version again and removes the edited copy.
 *
 * @param {object} context `{ database, mediaStorage, fileSystem }`.
 * @returns The updated row.
 */
export function revertPhotoEdit(context, photoId) {
  const previousPhoto = getRow(context.database, "photo", photoId);
  const photo = updateRow(context.database, "photo", photoId, { ...NO_EDIT, editedCloudId: null });
  removeEditFiles(context, previousPhoto);
  return photo;
}
