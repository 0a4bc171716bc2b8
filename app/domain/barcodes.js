/** The symbologies printed on cartons, by expo-camera's names. */
export const CARTON_BARCODE_TYPES = ["ean13", "ean8", "upc_a", "upc_e", "itf14", "code128", "qr"];

const TYPES_BY_DIGIT_COUNT = { 8: "ean8", 12: "upc_a", 13: "ean13", 14: "itf14", 18: "code128" };

/** Digits alone in a cell, or after the name of a code or a GS1 application identifier. */
const PRINTED_DIGITS =
  /^(?:(?:ean|upc|itf|gtin|sscc|barcode|mã vạch)(?:-?1[34]|-?[8a])?\b\W*?)?(?:\(0[01]\))?([\d "'|>]+)$/i;

/** Returns whether the last of `digits` is their GS1 modulo 10 check digit. */
function hasValidCheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/**
 * Returns the barcodes whose digits are printed in `text` with a valid check digit. OCR may read
 * the guard bars between digit groups as quotes or bars.
 */
export function findPrintedBarcodes(text) {
  // The digit groups of one code can be cells of their own.
  const candidates = text
    .split("\n")
    .flatMap((row) => [row.replace(/\t/g, " "), ...row.split("\t")]);
  const barcodes = candidates
    .map((candidate) => PRINTED_DIGITS.exec(candidate.trim())?.[1].replace(/\D/g, "") ?? "")
    .filter((digits) => digits.length in TYPES_BY_DIGIT_COUNT && hasValidCheckDigit(digits))
    .map((digits) => ({ type: TYPES_BY_DIGIT_COUNT[digits.length], data: digits }));
  return getUniqueBarcodes(barcodes);
}

/** Keeps the first of equal codes. A UPC-A equals the EAN-13 that adds a leading zero. */
export function getUniqueBarcodes(barcodes) {
  const getKey = ({ data }) => (/^\d{12}$/.test(data) ? `0${data}` : data);
  return barcodes.filter(
    (barcode, index) => barcodes.findIndex((other) => getKey(other) === getKey(barcode)) === index,
  );
}
