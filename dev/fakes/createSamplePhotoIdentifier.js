import { SAMPLE_PHOTOS } from "../samplePhotos/samplePhotos";

export const FINGERPRINT_SIZE = 8;

const MAX_MEAN_DIFFERENCE = 8;

function getMeanDifference(first, second) {
  const total = first.reduce((sum, value, index) => sum + Math.abs(value - second[index]), 0);
  return total / first.length;
}

/**
 * Returns a function that gives the name of the sample photo at a URI, also after the photo was
 * reduced or re-encoded.
 *
 * @param {(bytes: Uint8Array) => Promise<Uint8Array>} computeFingerprint The pixels of an image
 *   reduced to FINGERPRINT_SIZE squared.
 */
export function createSamplePhotoIdentifier({ fileSystem, readSamplePhoto, computeFingerprint }) {
  return async function identifySamplePhoto(uri) {
    const fingerprint = await computeFingerprint(await fileSystem.readBytes(uri));
    for (const name of Object.keys(SAMPLE_PHOTOS)) {
      const sampleFingerprint = await computeFingerprint(await readSamplePhoto(name));
      if (getMeanDifference(fingerprint, sampleFingerprint) < MAX_MEAN_DIFFERENCE) return name;
    }
    return undefined;
  };
}
