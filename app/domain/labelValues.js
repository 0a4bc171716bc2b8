/** Punctuation that separates a keyword from its value, or one field from the next. */
const LEADING_PUNCTUATION = /^[\s:;.,'’"#=|•·)\]*_–—/-]+/;
const TRAILING_PUNCTUATION = /[\s:;.,#=|•·([*_–—/-]+$/;
/** As in "SIZE (EU): 42". */
const KEYWORD_QUALIFIER = /^[ .]*\([^)]*\) ?:/;
const COLUMN_BREAK = /\t|\|| {3,}/;
const LIST_SEPARATOR = /\s*(?:,(?!\d\b)|[;&+]| and )\s*/i;

export const UNITS = "pcs?|sets?|prs|pairs?|units?|ea|kgs?|lbs?|cm|mm|cbm|cái|chiếc|đôi|bộ";
const TRAILING_QUANTITY = /\s+\d+\s*(pcs?|sets?|prs|pairs?|units?)\b.*$/i;
const AMOUNT = new RegExp(`^\\d+([.,]\\d+)?\\s*(?:[x×*]\\s*\\d|(?:${UNITS})(?![a-z]))`, "i");
const THREE_DIMENSIONS = /\d.{0,4}[x×*]\s*[a-z]?[\d.,]+.{0,4}[x×*]\s*[a-z]?\d/i;
const DATE = /^\d{1,2}[/.-]\d{1,2}[/.-]\d{4}$/;

/** A code that contains a digit, with an optional short prefix: "4512", "TR/26/048", "VN 2093". */
const PO_NUMBER =
  /^(?:[A-Z]{2,3} (?=\d{3})|[A-Z\d]{1,4} - (?=\d{3}))?(?=\S*\d)[\p{L}\d]+(?:[/._-][\p{L}\d]+)*/u;
const DIGIT_GROUPS = /^\d{2,}( \d{3,})+$/;
const CARTON_NUMBER = /^(?:[a-z]{1,2}-?)?\d[a-z\d]*(?:-\d+)?(?![.,]?\d)/i;
const CARTON_TOTAL = /\s*(?:[o0]f|\/)\s*\d*\b.*$/i;
const SIZE_WORDS = [
  "small|medium|large|size|o/?s|osfa|f|free|std|standard|regular|assorted|mixed",
  "single|double|full|king|queen|twin|nhỏ|vừa|trung|lớn",
].join("|");
const SIZE_CODE = new RegExp(`\\d|(?:^x*(?:s+|m|l+)|\\b(?:${SIZE_WORDS}))(?!\\p{L})`, "iu");
const NOT_APPLICABLE = /^n\/a$/i;
const SIZE_RUN = /^(?:(?:\d?x*[sml]|\d\d)(?:\s+|$)){3,}$/i;

const MAX_VALUE_WORD_COUNT = 4;

/** Returns `text` without the separators around it. */
export function trimPunctuation(text) {
  return text.replace(LEADING_PUNCTUATION, "").replace(TRAILING_PUNCTUATION, "");
}

/** Returns whether `text` is a row of size columns, such as "S M L XL". */
export function isSizeRun(text) {
  return SIZE_RUN.test(text);
}

function splitList(text) {
  return text.split(LIST_SEPARATOR).map(trimPunctuation);
}

function isShortText(text) {
  return /[\p{L}\d]/u.test(text) && text.split(/\s+/).length <= MAX_VALUE_WORD_COUNT;
}

function readPoNumbers(text) {
  return splitList(text.replace(/ \/ /g, ", "))
    .filter((part) => !AMOUNT.test(part))
    .map((part) => (DIGIT_GROUPS.test(part) ? part : part.match(PO_NUMBER)?.[0]))
    .filter((value) => value && !DATE.test(value));
}

function readCartonNumbers(text) {
  if (AMOUNT.test(text)) return [];
  return text.replace(CARTON_TOTAL, "").match(CARTON_NUMBER)?.slice(0, 1) ?? [];
}

function readColors(text) {
  if (AMOUNT.test(text)) return [];
  // "BLACK & WHITE" is one colour, so only a comma separates colours.
  return text.replace(TRAILING_QUANTITY, "").split(",").map(trimPunctuation).filter(isShortText);
}

function readSizes(text) {
  // Three dimensions describe the carton, not the goods.
  if (THREE_DIMENSIONS.test(text)) return [];
  return splitList(text.replace(TRAILING_QUANTITY, "")).filter((value) => SIZE_CODE.test(value));
}

const READERS_BY_FIELD = {
  po: readPoNumbers,
  cartonNumber: readCartonNumbers,
  color: readColors,
  size: readSizes,
};

/** Returns the values of `field` at the start of `text`, as printed. Other fields give none. */
export function readFieldValues(field, text) {
  const trimmedText = trimPunctuation(text.replace(KEYWORD_QUALIFIER, ""));
  if (NOT_APPLICABLE.test(trimmedText)) return [];
  if (field === "size" && isSizeRun(trimmedText)) return trimmedText.split(/\s+/);
  const [firstColumn] = trimmedText.split(COLUMN_BREAK);
  return READERS_BY_FIELD[field]?.(trimPunctuation(firstColumn)) ?? [];
}
