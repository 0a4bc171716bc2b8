/**
 * docx and exceljs keep every image in memory, and hash or deflate it. They therefore get an
 * 8-byte placeholder per photo and build only a skeleton, whose placeholders are replaced by the
 * photos while the package is streamed to disk.
 */
import "./installBuffer";
import JSZip from "jszip";
import { readJpegWithoutMetadata } from "../images/jpegFile";
import { writeZipArchive } from "./writeZipArchive";

const PLACEHOLDER_LENGTH = 8;
const PLACEHOLDER_PATHS = /\/media\/[^/]+\.jpe?g$/;

/** Returns the placeholder registry and the writer for one .docx or .xlsx file. */
export function createOfficePackage({ fileSystem, outputUri, progress }) {
  const indexesByImage = new Map();

  /** Returns the bytes to pass to the library, as a JPEG, for `image`. Equal images share them. */
  function createPlaceholder(image) {
    if (!indexesByImage.has(image)) indexesByImage.set(image, indexesByImage.size);
    const digits = String(indexesByImage.get(image)).padStart(PLACEHOLDER_LENGTH, "0");
    return new TextEncoder().encode(digits);
  }

  function createEntry(path, image) {
    async function readBytes() {
      if (!image.isLogo) await progress.completeStep();
      return readJpegWithoutMetadata(fileSystem, image.uri);
    }
    return { path, readBytes };
  }

  /** `patches` is a list of `{ pathPattern, patchXml(xml) }` that corrects the skeleton's parts. */
  async function write(skeletonBytes, patches = []) {
    await progress.yieldControl();
    const zip = await JSZip.loadAsync(skeletonBytes);
    for (const { pathPattern, patchXml } of patches) {
      for (const part of zip.file(pathPattern)) {
        const xml = new TextDecoder().decode(await part.async("uint8array"));
        zip.file(part.name, new TextEncoder().encode(patchXml(xml)), { createFolders: false });
      }
    }
    const images = [...indexesByImage.keys()];
    const entries = [];
    for (const part of zip.file(PLACEHOLDER_PATHS)) {
      entries.push(createEntry(part.name, images[Number(await part.async("string"))]));
    }
    const { yieldControl } = progress;
    await writeZipArchive({ fileSystem, outputUri, entries, zip, yieldControl });
  }

  return { createPlaceholder, write };
}
