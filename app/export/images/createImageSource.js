import { getCurrentPath } from "../../media/createMediaStorage";
import { readJpegHeader, UPRIGHT_ORIENTATION } from "./jpegFile";

const RENDITION_SIZES = { logo: "thumbnail", standard: "medium", high: "high" };
const FULL_SIZE_TRANSFORM = { quality: 0.92 };

/**
 * @typedef {object} ExportImage An upright JPEG file.
 * @property {string} uri
 * @property {number} width
 * @property {number} height
 * @property {number} byteSize
 */

/** Finds or makes the file that an export uses for a photo, always from its edited copy if any. */
export function createImageSource({ mediaStorage, services, temporaryDirectoryUri }) {
  const { fileSystem, imageProcessor } = services;

  async function describeImage(uri) {
    const header = await readJpegHeader(fileSystem, uri);
    return header && { uri, ...header, byteSize: fileSystem.getSize(uri) };
  }

  /** Resolves to a temporary copy of `sourceUri`, which replaces the photo's previous one. */
  async function createCopy(photo, sourceUri, { maxDimension, quality }) {
    const outputUri = `${temporaryDirectoryUri}${photo.id}.jpg`;
    await imageProcessor.transformImage({ sourceUri, outputUri, maxDimension, quality });
    return describeImage(outputUri);
  }

  /** Resolves to the ExportImage at `quality`, or to null if the photo's file is not an image. */
  async function getImage(photo, quality) {
    const size = RENDITION_SIZES[quality];
    const renditionUri = size && mediaStorage.findRendition(photo, size);
    if (renditionUri) return describeImage(renditionUri);

    const current = await describeImage(mediaStorage.getUri(getCurrentPath(photo)));
    if (!current) return null;
    if (size) return describeImage(await mediaStorage.ensureRendition(photo, size));
    // Word, Excel and PDF readers disagree about EXIF orientation, so the pixels must be upright.
    if (current.orientation === UPRIGHT_ORIENTATION) return current;
    return createCopy(photo, current.uri, FULL_SIZE_TRANSFORM);
  }

  return { getImage, createCopy };
}
