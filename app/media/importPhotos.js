import { getExifTimeStamp } from "../domain/captureStamps";
import { assertFreeSpace, saveCapture } from "./saveCapture";

async function importPhoto(context, image, filing) {
  const { database, fileSystem, imageProcessor } = context;
  const outputUri = `${fileSystem.cacheDirectoryUri}imports/${database.createId()}.jpg`;
  try {
    assertFreeSpace(fileSystem);
    // Re-encoding turns any format into an upright JPEG, and drops coordinates held in EXIF.
    const { width, height } = await imageProcessor.transformImage({
      sourceUri: image.uri,
      outputUri,
    });
    return await saveCapture(context, {
      sourceUri: outputUri,
      photoFields: { ...filing, ...getExifTimeStamp(image.exif), kind: "photo", width, height },
    });
  } finally {
    fileSystem.remove(image.uri);
  }
}

/**
 * Files picked library `images` in order. One that fails does not stop the others.
 *
 * @param {{ uri: string, exif: object | null }[]} images
 * @param {{ itemId: string, description: string, defect?: object }} filing See saveCapture.
 * @returns {Promise<{ photos: object[], errors: Error[] }>}
 */
export async function importPhotos(context, images, filing) {
  const photos = [];
  const errors = [];
  for (const image of images) {
    try {
      photos.push(await importPhoto(context, image, filing));
    } catch (error) {
      errors.push(error);
    }
  }
  return { photos, errors };
}
