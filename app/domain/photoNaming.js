import {
  getByteLength,
  MAX_BASE_NAME_BYTES,
  replaceForbiddenCharacters,
  sanitizeFileName,
  truncateToBytes,
} from "./fileNames";

const EXTENSIONS = { photo: "jpg", video: "mp4" };

/**
 * Returns `{item}_{description}_{seq:02}`, without an extension. A name that is too long loses the
 * end of its longer part, never its sequence number.
 */
export function formatPhotoName({ itemName, description, sequenceNumber }) {
  const sequence = String(sequenceNumber).padStart(2, "0");
  // One byte stays free for the "-" that sanitizeFileName adds to a Windows device name.
  const availableBytes = MAX_BASE_NAME_BYTES - `__${sequence}`.length - 1;
  const fullDescription = replaceForbiddenCharacters(description);
  const itemPart = truncateToBytes(
    replaceForbiddenCharacters(itemName),
    Math.max(Math.floor(availableBytes / 2), availableBytes - getByteLength(fullDescription)),
  );
  const descriptionPart = truncateToBytes(
    fullDescription,
    availableBytes - getByteLength(itemPart),
  );
  return sanitizeFileName(`${itemPart}_${descriptionPart}_${sequence}`);
}

/**
 * Returns the name under which `photo` leaves the app, with its extension. The name can come from
 * another phone, so path separators are replaced again.
 */
export function getPhotoFileName({ name, kind }) {
  return `${replaceForbiddenCharacters(name)}.${EXTENSIONS[kind]}`;
}

/**
 * Parses a name that the user typed, dropping a typed ".jpg" or ".mp4". Returns `{ name }`, or
 * `{ error }` with "empty" or "tooLong".
 */
export function parseTypedPhotoName(text) {
  const name = replaceForbiddenCharacters(text.trim().replace(/\.(jpe?g|mp4)$/i, ""));
  if (!name) return { error: "empty" };
  if (getByteLength(name) > MAX_BASE_NAME_BYTES) return { error: "tooLong" };
  return { name: sanitizeFileName(name) };
}
