import { getCurrentPath } from "../../media/createMediaStorage";
import { sumBy } from "../../utils/sumBy";
import { getDocumentQuality, isPhotoInDocument } from "../exportOptions";
import { estimateOverheadBytes, isDiskFull, MAX_EMAIL_BYTES } from "../sizeLimits";
import { createImageSource } from "./createImageSource";
import { fitImagesInEmail } from "./fitImagesInEmail";

/** Reading the header of an existing rendition takes about a millisecond. */
const HEADERS_PER_YIELD = 20;

/**
 * @typedef {object} MediaEntry A photo or video that this phone has.
 * @property {object} photo Its row.
 * @property {import("./createImageSource").ExportImage | null} image What the document shows.
 * @property {{ uri: string, byteSize: number } | null} file What the zip's directory holds.
 */

/** Returns the bytes of all photos and videos in the exported file. */
export function getMediaBytes(entries) {
  return sumBy(entries, ({ image, file }) => (image?.byteSize ?? 0) + (file?.byteSize ?? 0));
}

async function reduceForEmail(entries, { imageSource, progress }) {
  const photoEntries = entries.filter(
    ({ photo, image, file }) => photo.kind === "photo" && (image || file),
  );
  const videoBytes = getMediaBytes(entries) - getMediaBytes(photoEntries);
  const sources = photoEntries.map(({ photo, image, file }) => ({
    photo,
    image: image ?? file,
    copyCount: image && file ? 2 : 1,
  }));
  const budgetBytes = MAX_EMAIL_BYTES - estimateOverheadBytes(entries.length) - videoBytes;
  const images = await fitImagesInEmail(sources, { budgetBytes, imageSource, progress });
  photoEntries.forEach((entry, index) => {
    entry.image &&= images[index];
    entry.file &&= images[index];
  });
}

/**
 * Resolves to `{ entries, skippedNames, logo }`: a MediaEntry for each of `photos` in order, the
 * names of those whose file is missing or unreadable, and the image of `logoAttachment`.
 */
export async function prepareMedia(
  { mediaStorage, services },
  { photos, logoAttachment, options, isZip, temporaryDirectoryUri, progress },
) {
  const imageSource = createImageSource({ mediaStorage, services, temporaryDirectoryUri });
  const quality = options.quality === "email" ? "standard" : options.quality;
  const documentQuality = getDocumentQuality(quality, isZip);

  /** Resolves to null for a file that cannot be decoded, so that one does not block the report. */
  async function findImage(photo, imageQuality) {
    try {
      return await imageSource.getImage(photo, imageQuality);
    } catch (error) {
      if (isDiskFull(services.fileSystem)) throw error;
      console.warn(`The export skips photo ${photo.id}`, error);
      return null;
    }
  }

  async function prepareEntry(photo) {
    if (!mediaStorage.hasCurrentFile(photo)) return null;
    if (photo.kind === "video") {
      const uri = mediaStorage.getUri(getCurrentPath(photo));
      const file = isZip ? { uri, byteSize: services.fileSystem.getSize(uri) } : null;
      return { photo, image: null, file };
    }
    const isInDocument = isPhotoInDocument(photo, options);
    const image = isInDocument ? await findImage(photo, documentQuality) : null;
    const file = isZip ? await findImage(photo, quality) : null;
    return (isInDocument && !image) || (isZip && !file) ? null : { photo, image, file };
  }

  await progress.startStage("preparing", photos.length, HEADERS_PER_YIELD);
  const entries = [];
  const skippedNames = [];
  for (const photo of photos) {
    const entry = await prepareEntry(photo);
    if (entry) entries.push(entry);
    else skippedNames.push(photo.name);
    await progress.completeStep();
  }
  if (options.quality === "email") await reduceForEmail(entries, { imageSource, progress });

  const hasLogo = logoAttachment && mediaStorage.hasCurrentFile(logoAttachment);
  const logo = hasLogo ? await findImage(logoAttachment, "logo") : null;
  return { entries, skippedNames, logo: logo && { ...logo, isLogo: true } };
}
