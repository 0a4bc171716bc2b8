import { sanitizeFileName } from "../domain/fileNames";
import { getPhotoFileName } from "../domain/photoNaming";
import { getCurrentPath } from "../media/createMediaStorage";
import { sumBy } from "../utils/sumBy";
import { writeZipArchive } from "./archive/writeZipArchive";
import { createNameAllocator } from "./createNameAllocator";
import { createProgressTracker } from "./createProgressTracker";
import { ExportError } from "./ExportError";
import { createImageSource } from "./images/createImageSource";
import { readJpegWithoutMetadata } from "./images/jpegFile";
import { getClockDate } from "./model/photoStamps";
import { MAX_ARCHIVE_BYTES } from "./sizeLimits";

const MIME_TYPES = { photo: "image/jpeg", video: "video/mp4" };

/**
 * Resolves to `{ uri, mimeType }` of one file for the share sheet: the photo or video under its own
 * name, or a zip named `archiveName` of several. Photos are full size, upright and without
 * metadata. The file replaces the previous shared one, which another app may read until then.
 *
 * @param {object[]} photos Complete rows whose current file is on this phone.
 */
export async function createSharedFile(
  { mediaStorage, services },
  photos,
  { archiveName, signal, onProgress } = {},
) {
  const { fileSystem } = services;
  const directoryUri = `${fileSystem.cacheDirectoryUri}shared/`;
  const temporaryDirectoryUri = `${directoryUri}upright/`;
  const imageSource = createImageSource({ mediaStorage, services, temporaryDirectoryUri });
  const getSourceUri = (photo) => mediaStorage.getUri(getCurrentPath(photo));

  async function readPhotoBytes(photo) {
    const image = await imageSource.getImage(photo, "original");
    if (!image) throw new Error(`The file of photo ${photo.id} is not a JPEG`);
    const bytes = await readJpegWithoutMetadata(fileSystem, image.uri);
    fileSystem.remove(temporaryDirectoryUri);
    return bytes;
  }

  async function writeSingleFile(photo) {
    const uri = directoryUri + encodeURIComponent(getPhotoFileName(photo));
    if (photo.kind === "video") await fileSystem.copy(getSourceUri(photo), uri);
    else await fileSystem.writeBytes(uri, await readPhotoBytes(photo));
    return { uri, mimeType: MIME_TYPES[photo.kind] };
  }

  async function writeArchive() {
    const byteCount = sumBy(photos, (photo) => fileSystem.getSize(getSourceUri(photo)));
    if (byteCount > MAX_ARCHIVE_BYTES) {
      throw new ExportError("zipTooLarge", `The selected files have ${byteCount} bytes`);
    }
    const progress = createProgressTracker({ signal, onProgress });
    const allocateName = createNameAllocator();
    const entries = photos.map((photo) => {
      // Two group members can give one name to different photos before their phones sync.
      const name = allocateName(photo.name);
      async function readBytes() {
        await progress.completeStep();
        if (photo.kind === "video") return fileSystem.readBytes(getSourceUri(photo));
        return readPhotoBytes(photo);
      }
      const date = getClockDate(photo) ?? getClockDate({ takenAt: Date.now() });
      return { path: getPhotoFileName({ ...photo, name }), date, readBytes };
    });
    const uri = directoryUri + encodeURIComponent(`${sanitizeFileName(archiveName)}.zip`);
    await progress.startStage("zipping", entries.length);
    await writeZipArchive({
      fileSystem,
      outputUri: uri,
      entries,
      yieldControl: progress.yieldControl,
    });
    return { uri, mimeType: "application/zip" };
  }

  fileSystem.remove(directoryUri);
  try {
    return await (photos.length === 1 ? writeSingleFile(photos[0]) : writeArchive());
  } catch (error) {
    fileSystem.remove(directoryUri);
    throw error;
  }
}
