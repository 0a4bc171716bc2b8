import { createUniqueName, sanitizeFileName } from "../domain/fileNames";
import { getPhotoFileName } from "../domain/photoNaming";
import { createComparisonKey } from "../utils/text";
import { writeZipArchive } from "./archive/writeZipArchive";
import { readJpegWithoutMetadata } from "./images/jpegFile";
import { getClockDate } from "./model/photoStamps";

/** Returns a function that sanitizes a name and makes it differ from the earlier ones. */
function createNameAllocator() {
  const takenKeys = new Set();
  return function allocateName(text) {
    const name = createUniqueName(sanitizeFileName(text), (key) => takenKeys.has(key));
    takenKeys.add(createComparisonKey(name));
    return name;
  };
}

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
    const itemPath = `${directoryName}/${allocateItemName(item.name)}`;
    // Two group members can give one name to different photos before their phones sync.
    const allocatePhotoName = createNameAllocator();
    return mediaEntries
      .filter(({ photo }) => photo.itemId === item.id)
      .map(({ photo, file }) =>
        createEntry(
          `${itemPath}/${getPhotoFileName({ ...photo, name: allocatePhotoName(photo.name) })}`,
          getClockDate(photo) ?? now,
          photo.kind === "photo"
            ? () => readJpegWithoutMetadata(fileSystem, file.uri)
            : () => fileSystem.readBytes(file.uri),
        ),
      );
  }

  const entries = [
    createEntry(documentFile.name, now, () => fileSystem.readBytes(documentFile.uri)),
    ...items.flatMap(createItemEntries),
  ];
  await progress.startStage("zipping", entries.length);
  await writeZipArchive({ fileSystem, outputUri, entries, yieldControl: progress.yieldControl });
}
