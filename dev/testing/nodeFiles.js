import { createHash } from "node:crypto";
import { readFileSync } from "node:fs";
import path from "node:path";

export const computeMd5 = (bytes) => createHash("md5").update(bytes).digest("hex");

/** In Node an imported asset is its path: see assetPathTransformer.js. */
export const readAsset = async (assetPath) => new Uint8Array(readFileSync(assetPath));

/** The bytes of dev/samplePhotos/`name`.jpg. */
export function readSamplePhoto(name) {
  return new Uint8Array(readFileSync(path.join(__dirname, "..", "samplePhotos", `${name}.jpg`)));
}
