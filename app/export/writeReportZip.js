import { sanitizeFileName } from "../domain/fileNames";
import { getPhotoFileName } from "../domain/photoNaming";
import { writeZipArchive } from "./archive/writeZipArchive";
import { createNameAllocator } from "./createNameAllocator";
import { readJpegWithoutMetadata } from "./images/jpegFile";
import { getClockDate } from "./model/photoStamps";

/** Writes the document file, and the photos and videos in a subdirectory per item. */
export async function writeReportZip(
  { items, mediaEntries, documentFile, directoryName },
  { fileSystem, outputUri, progress },
) {
  const allocateItemName = createNameAllocator();
  const now = getClockDate({ takenAt: Date.now() });

  function createEntry(path, date, readFile) {
    async function readBytes() {
      await progress.completeStep();
      return readFile();
    }
    return { path, date, readBytes };
  }

  function createItemEntries(item) {
    const itemPath = `${directoryName}/${allocateItemName(sanitizeFileName(item.name))}`;
    // Two group members can give one name to different photos before their phones sync.
    const allocatePhotoName = createNameAllocator();
    return mediaEntries
      .filter(({ photo }) => photo.itemId === item.id)
      .map(({ photo, file }) => {
        const name = allocatePhotoName(sanitizeFileName(photo.name));
        const readFile = () =>
          photo.kind === "photo"
            ? readJpegWithoutMetadata(fileSystem, file.uri)
            : fileSystem.readBytes(file.uri);
        const path = `${itemPath}/${getPhotoFileName({ ...photo, name })}`;
        return createEntry(path, getClockDate(photo) ?? now, readFile);
      });
  }

  const entries = [
    createEntry(documentFile.name, now, () => fileSystem.readBytes(documentFile.uri)),
    ...items.flatMap(createItemEntries),
  ];
  await progress.startStage("zipping", entries.length);
  await writeZipArchive({ fileSystem, outputUri, entries, yieldControl: progress.yieldControl });
}
