/**
 * docx and exceljs keep every image in memory, and hash or deflate it. They therefore build only a
 * skeleton without the photos, which are added while the package is streamed to disk.
 */
import "./installBuffer";
import JSZip from "jszip";
import { readJpegWithoutMetadata } from "../images/jpegFile";
import { writeZipArchive } from "./writeZipArchive";

const PLACEHOLDER_LENGTH = 8;
const PLACEHOLDER_PATHS = /\/media\/[^/]+\.jpe?g$/;

/** Returns the image registry and the writer for one .docx or .xlsx file. */
export function createOfficePackage({ fileSystem, outputUri, progress }) {
  const placeholderImages = [];
  const entries = [];

  /** Adds `image` to the package at `path`. */
  function addImage(path, image) {
    async function readBytes() {
      if (!image.isLogo) await progress.completeStep();
      return readJpegWithoutMetadata(fileSystem, image.uri);
    }
    entries.push({ path, readBytes });
  }

  /** Returns bytes to give the library as a JPEG. `image` replaces them wherever they are stored. */
  function createPlaceholder(image) {
    const index = placeholderImages.push(image) - 1;
    return new TextEncoder().encode(String(index).padStart(PLACEHOLDER_LENGTH, "0"));
  }

  /** `patches` is a list of `{ pathPattern, patchXml(xml) }` to apply to the skeleton's parts. */
  async function write(skeletonBytes, patches) {
    await progress.yieldControl();
    const zip = await JSZip.loadAsync(skeletonBytes);
    for (const { pathPattern, patchXml } of patches) {
      for (const part of zip.file(pathPattern)) {
        const xml = new TextDecoder().decode(await part.async("uint8array"));
        zip.file(part.name, new TextEncoder().encode(patchXml(xml)), { createFolders: false });
      }
    }
    for (const part of zip.file(PLACEHOLDER_PATHS)) {
      addImage(part.name, placeholderImages[Number(await part.async("string"))]);
    }
    const { yieldControl } = progress;
    await writeZipArchive({ fileSystem, outputUri, entries, zip, yieldControl });
  }

  return { addImage, createPlaceholder, write };
}
