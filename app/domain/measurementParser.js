import { normalizeText } from "../utils/text";

export const MAX_MEASUREMENT_VALUE = 9_999_999;
export const MAX_DECIMAL_PLACES = 6;

const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d+) ?\/ ?(\d+)$/;
const DECIMAL_PATTERN = /^(\d*)(?:[.,](\d*))?$/;
/** Groups of three digits, then optional decimals after a separator other than the groups'. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([,. ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/** "1,200" is 1200 or 1.2. Vietnamese groups thousands with a point, so "1.200" is too. */
const AMBIGUOUS_PATTERNS = {
  en: /^[1-9]\d{0,2},\d{3}$/,
  vi: /^[1-9]\d{0,2}(,\d{3}|\.\d\d0)$/,
};

/** Replaces typographic minus signs and one-character fractions with their ASCII spelling. */
function normalizeNumberText(text) {
  const expandedText = text.replace(/[¼-¾⅐-⅞]/g, " $&").normalize("NFKC");
  return normalizeText(expandedText.replace(/⁄/g, "/").replace(/[−–]/g, "-"));
}

function parseDecimal(integerDigits, decimalDigits = "") {
  if (integerDigits === "" && decimalDigits === "") return { error: "notNumber" };
  if (decimalDigits.length > MAX_DECIMAL_PLACES) return { error: "tooPrecise" };
  return { value: Number(`${integerDigits.replace(/\D/g, "")}.${decimalDigits}`) };
}

function parseMagnitude(text, language) {
  if (AMBIGUOUS_PATTERNS[language].test(text)) {
    const candidates = [Number(text.replace(/\D/, "")), Number(text.replace(",", "."))];
    return { error: "ambiguous", candidates };
  }
  const fraction = FRACTION_PATTERN.exec(text);
  if (fraction) {
    const [, whole = 0, numerator, denominator] = fraction;
    if (Number(denominator) === 0) return { error: "notNumber" };
    return { value: Number(whole) + Number(numerator) / Number(denominator) };
  }
  const decimal = DECIMAL_PATTERN.exec(text);
  if (decimal) return parseDecimal(decimal[1], decimal[2]);

  const grouped = GROUPED_PATTERN.exec(text);
  return grouped ? parseDecimal(grouped[1], grouped[3]) : { error: "notNumber" };
}

/**
 * Parses a measured value such as "12,5", "12.375", "3/8", "12 1/2" or "-18".
 * Returns `{ value }`, with null for blank `text`, or `{ error }`. The error "ambiguous" comes
 * with `candidates`, the two magnitudes that `text` can mean.
 */
export function parseMeasurementValue(text, language = "en") {
  const normalizedText = normalizeNumberText(text);
  if (normalizedText === "") return { value: null };

  const parsed = parseMagnitude(normalizedText.replace(/^[+-] ?/, ""), language);
  if (parsed.error) return parsed;
  if (!(parsed.value <= MAX_MEASUREMENT_VALUE)) return { error: "tooLarge" };
  return { value: normalizedText.startsWith("-") ? 0 - parsed.value : parsed.value };
}
