const JOIN_CODE_PATTERN = /^[0-9A-HJKMNP-TV-Z]{12}$/;
const QR_PREFIX = "Lotmark group ";

/** Returns `joinCode` in blocks of four: "K7M2-9QXD-4TPA". */
export function formatJoinCode(joinCode) {
  return joinCode.match(/.{4}/g).join("-");
}

/** Returns the text of a group's QR code. Another scanner app shows it as a code to type. */
export function formatJoinQrText(joinCode) {
  return QR_PREFIX + formatJoinCode(joinCode);
}

/**
 * Returns the join code in typed or pasted `text`, or null. Codes are Crockford Base32, in which
 * case and separators are ignored, O reads as 0, and I and L read as 1.
 */
export function parseJoinCode(text) {
  const joinCode = text
    .replace(QR_PREFIX, "")
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s.\u2010-\u2015-]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
  return JOIN_CODE_PATTERN.test(joinCode) ? joinCode : null;
}

/** Returns the join code in a scanned QR code, or null for any other QR code. */
export function parseJoinQrText(text) {
  return text.startsWith(QR_PREFIX) ? parseJoinCode(text) : null;
}
