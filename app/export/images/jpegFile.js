const START_OF_IMAGE = 0xffd8;
const START_OF_SCAN = 0xffda;
const APP1 = 0xffe1;
const APP13 = 0xffed;
/** Baseline, extended and progressive frames: the ones that Office and PDF readers decode. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2];
/** EXIF, XMP and IPTC segments, each of which can hold coordinates. */
const METADATA_MARKERS = [APP1, APP13];

const EXIF_SIGNATURE = 0x45786966;
const LITTLE_ENDIAN_SIGNATURE = 0x4949;
const ORIENTATION_TAG = 0x0112;
const EXIF_ENTRY_BYTES = 12;
export const UPRIGHT_ORIENTATION = 1;

/** Enough for the header of a rendition. A camera's EXIF segment can be much longer. */
const HEADER_PREFIX_BYTES = 8192;

function createView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Returns `{ marker, start, end }` of each complete segment before the image data. */
function listSegments(bytes) {
  const view = createView(bytes);
  const segments = [];
  if (bytes.length < 2 || view.getUint16(0) !== START_OF_IMAGE) return segments;
  for (let start = 2; start + 4 <= bytes.length; start = segments.at(-1).end) {
    const marker = view.getUint16(start);
    const end = start + 2 + view.getUint16(start + 2);
    if (marker === START_OF_SCAN || end > bytes.length) break;
    segments.push({ marker, start, end });
  }
  return segments;
}

/** Returns the orientation in an APP1 `payload`, or undefined if it holds none. */
function parseOrientation(payload) {
  if (payload.length < 14 || createView(payload).getUint32(0) !== EXIF_SIGNATURE) return undefined;
  const tiff = createView(payload.subarray(6));
  const isLittleEndian = tiff.getUint16(0) === LITTLE_ENDIAN_SIGNATURE;
  const directoryOffset = tiff.getUint32(4, isLittleEndian);
  if (directoryOffset + 2 > tiff.byteLength) return undefined;
  const entryCount = tiff.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index += 1) {
    const offset = directoryOffset + 2 + index * EXIF_ENTRY_BYTES;
    if (offset + EXIF_ENTRY_BYTES > tiff.byteLength) break;
    if (tiff.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      return tiff.getUint16(offset + 8, isLittleEndian);
    }
  }
  return undefined;
}

/** Returns the stored `{ width, height, orientation }`, or null if `bytes` hold no frame header. */
export function parseJpegHeader(bytes) {
  const segments = listSegments(bytes);
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame) return null;
  const orientation = segments
    .filter(({ marker }) => marker === APP1)
    .map(({ start, end }) => parseOrientation(bytes.subarray(start + 4, end)))
    .find(Boolean);
  const view = createView(bytes);
  return {
    width: view.getUint16(frame.start + 7),
    height: view.getUint16(frame.start + 5),
    orientation: orientation ?? UPRIGHT_ORIENTATION,
  };
}

/** Removes the metadata segments in place, without re-encoding, and returns the remaining view. */
export function removeJpegMetadata(bytes) {
  let removedByteCount = 0;
  for (const { marker, start, end } of listSegments(bytes)) {
    if (METADATA_MARKERS.includes(marker)) {
      // Moves the short header toward the image data, instead of the image data toward the start.
      bytes.copyWithin(removedByteCount + end - start, removedByteCount, start);
      removedByteCount += end - start;
    }
  }
  return bytes.subarray(removedByteCount);
}

/** Resolves to the header of the file at `uri`, or to null if it is not a JPEG. */
export async function readJpegHeader(fileSystem, uri) {
  const reader = await fileSystem.openReader(uri);
  let header;
  try {
    header = parseJpegHeader(await reader.read(HEADER_PREFIX_BYTES));
  } finally {
    await reader.close();
  }
  return header ?? parseJpegHeader(await fileSystem.readBytes(uri));
}

export async function readJpegWithoutMetadata(fileSystem, uri) {
  return removeJpegMetadata(await fileSystem.readBytes(uri));
}
