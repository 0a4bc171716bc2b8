export const MAX_EMAIL_BYTES = 20e6;

/** jszip writes no zip64 records and corrupts an archive over 4 GB without an error. */
export const MAX_ARCHIVE_BYTES = 3.5e9;

/** Word refuses to open a larger file. */
const MAX_WORD_BYTES = 512e6;

/** Below this much free space, a failed write is attributed to a full disk. */
const MIN_FREE_BYTES = 10e6;

/** Sizes that "Fit in an e-mail" tries in order. `typicalBytes` is for a detailed 4:3 photo. */
export const EMAIL_STEPS = [
  { maxDimension: 1024, quality: 0.65, typicalBytes: 100e3 },
  { maxDimension: 800, quality: 0.6, typicalBytes: 60e3 },
  { maxDimension: 640, quality: 0.55, typicalBytes: 38e3 },
  { maxDimension: 480, quality: 0.5, typicalBytes: 22e3 },
];

/** Returns the ExportError code of the format's limit that these sizes pass, or null. */
export function findSizeErrorCode({ format, documentBytes, outputBytes }) {
  if (format === "docx" && documentBytes > MAX_WORD_BYTES) return "wordTooLarge";
  return outputBytes > MAX_ARCHIVE_BYTES ? "zipTooLarge" : null;
}

export function isDiskFull(fileSystem) {
  return fileSystem.getFreeBytes() < MIN_FREE_BYTES;
}

/** Returns an upper estimate of a document's bytes besides its photos: text, fonts and the logo. */
export function estimateOverheadBytes(photoCount) {
  return 300e3 + photoCount * 2.5e3;
}
