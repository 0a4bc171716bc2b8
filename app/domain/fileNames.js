import { createComparisonKey, normalizeText } from "../utils/text";

/** Longest name before a collision suffix and an extension, which together stay within 200 bytes. */
export const MAX_BASE_NAME_BYTES = 188;

// Forbidden by Windows, Android or iOS, and the direction overrides that can disguise an extension.
const FORBIDDEN_CHARACTERS = /[<>:"/\\|?*\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069]/g;
const UNPAIRED_SURROGATES = /[\ud800-\udfff]/gu;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

/** Returns the length of `text` in UTF-8. */
export function getByteLength(text) {
  return new TextEncoder().encode(text).length;
}

/** Returns the longest prefix of `text` within `maxBytes` that splits no code point. */
export function truncateToBytes(text, maxBytes) {
  if (getByteLength(text) <= maxBytes) return text;
  let prefix = "";
  let byteCount = 0;
  for (const character of text) {
    byteCount += getByteLength(character);
    if (byteCount > maxBytes) break;
    prefix += character;
  }
  return prefix.trimEnd();
}

/** Returns `text` in NFC with each character that a file system forbids replaced by "-". */
export function replaceForbiddenCharacters(text) {
  return normalizeText(
    text.trim().replace(FORBIDDEN_CHARACTERS, "-").replace(UNPAIRED_SURROGATES, "-"),
  );
}

/**
 * Returns `text` as a file or directory name, without extension, that is valid on Windows, Android
 * and iOS, is not hidden, and has at most `MAX_BASE_NAME_BYTES`. Blank `text` gives "-".
 */
export function sanitizeFileName(text) {
  const name = replaceForbiddenCharacters(text).replace(WINDOWS_DEVICE_NAME, "$1-");
  return truncateToBytes(name, MAX_BASE_NAME_BYTES).replace(/^\.|\.$/g, "-") || "-";
}

/**
 * Returns `name`, or the first of `name-2`, `name-3`, ... for which `isKeyTaken` is false.
 * `isKeyTaken` receives the candidate's `createComparisonKey`, so that case is ignored.
 */
export function createUniqueName(name, isKeyTaken) {
  let candidate = name;
  for (let suffix = 2; isKeyTaken(createComparisonKey(candidate)); suffix += 1) {
    candidate = `${name}-${suffix}`;
  }
  return candidate;
}
