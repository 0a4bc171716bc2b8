import { createSearchText } from "../utils/text";

/** The field of a keyword whose value is not extracted. It still ends the preceding value. */
export const OTHER_FIELD = "other";

/** The field of a phrase that contains a keyword but is ordinary text, such as "one size". */
const PLAIN_TEXT = "plainText";

/** Returns every "first second" phrase of two comma-separated lists. */
function combinePhrases(firstPhrases, secondPhrases) {
  return splitPhrases(firstPhrases).flatMap((first) =>
    splitPhrases(secondPhrases).map((second) => `${first} ${second}`),
  );
}

function splitPhrases(phrases) {
  return phrases.split(/,\s*/);
}

const CARTON_WORDS = "carton, ctn, box, case, package, pkg, thung, kien";

/** Phrases in lower case without diacritics. The longest match wins, then the later one. */
const PHRASES_BY_FIELD = {
  po: [
    ...splitPhrases("po, purchase order, order, order ref, po ref, don hang, don dat hang"),
    ...combinePhrases("customer, cust, buyer, client", "po, order"),
    ...combinePhrases("so, ma", "po, dh, don, don hang, don dat hang"),
  ],
  cartonNumber: [
    ...splitPhrases(`${CARTON_WORDS}, c no, c/n, c/t, crtn, so thung, so kien, stt thung`),
    ...combinePhrases("thung, kien", "thu"),
    // A plural alone follows a count, as in "19 CTNS".
    ...combinePhrases("cartons, ctns, boxes, cases, pkgs", "no, number"),
  ],
  color: [
    ...splitPhrases("color, colour, colors, colours, colorway, colourway, col, clr, shade"),
    ...splitPhrases("mau, mau sac, ma mau, mau vai, mau son"),
  ],
  size: splitPhrases("size, sizes, sz, co, co so, co ao, co giay, kich co, kich thuoc"),
  [OTHER_FIELD]: [
    ...splitPhrases(`style, item, article, art, model, sku, ref, upc, ean, sscc, barcode, lot,
      batch, description, desc, product, material, fabric, brand, season, dept, department, vendor,
      pack, dest, gender, volume, cbm, company, consignee,
      supplier, buyer, customer, ship to, destination, port of, origin, country of origin, made in,
      date, ship date, invoice, contract, qty, quantity, total, nw, gw, weight, net weight, net wt,
      gross weight, gross wt, meas, measurement, dimension, dimensions, fragile, keep dry,
      handle with care, this side up, po box,
      post box, post office box, mau so, ma hang, ten hang, so luong, khoi luong,
      trong luong, xuat xu, san xuat tai, khach hang, ngay, ngay don hang, nsx, hsd, hang de vo`),
    ...combinePhrases("po, order", "date, line, qty, quantity, type"),
    ...combinePhrases("sales, work, production, factory", "order"),
    ...combinePhrases(CARTON_WORDS, "size, dimension, dimensions, meas, qty, weight, count, pack"),
    ...combinePhrases("pallet, polybag, bag, pack, packing, lot, sample, inner", "size"),
    ...combinePhrases(
      "total, qty, quantity, pcs, units, qty per, pcs per, units per, no of",
      CARTON_WORDS,
    ),
    ...combinePhrases("tong, tong so, so luong, kich thuoc, kich co, trong luong", "thung, kien"),
  ],
  [PLAIN_TEXT]: [
    ...combinePhrases("one, free, plus, king, queen, full, twin, solid, assorted, mixed", "size"),
    ...combinePhrases("multi, solid, assorted, mixed", "color, colour, colors, colours"),
    ...combinePhrases("color, colour, colors, colours, size, sizes", "may, box, fast, chart"),
    ...combinePhrases(
      "per, sets, prs, pairs, cai, chiec, storage, gift, tool, pillow",
      CARTON_WORDS,
    ),
  ],
};

/** Characters that OCR confuses with a keyword's letters. */
const LOOKALIKES = { o: "o0q", i: "il1!", l: "li1", s: "s5", z: "z2", b: "b8", u: "uv", e: "ef" };
const LETTER_GAP = "[.'’]?";
const LETTER_GAP_OR_SPACE = "[.'’ ]?";
const WORD_GAP = "[ .,'’/]{0,3}";
const SUFFIX_WORDS = "number|num|nbr|nr|n[o0°º]s?|s[o06]|id|seq|name|code|desc|range";
const OPTIONAL_SUFFIX = `(?:${WORD_GAP}(?:${SUFFIX_WORDS})(?![a-z]))?`;
/** As in "CARTON NO./TOTAL: 12/80". */
const OPTIONAL_TOTAL = "(?:[ .]*/ ?total)?";

/** Matches a word with punctuation between its letters, or spaced out: "P . O .", "S I Z E". */
function createWordPattern(word) {
  const letters = [...word].map((letter) => `[${LOOKALIKES[letter] ?? letter}]`);
  if (word.length === 2) return letters.join(WORD_GAP);
  // OCR can split a word, as in "COL OUR", but a lone last letter is a value, as in "SIZE S".
  const joinedLetters = `${letters.slice(0, -1).join(LETTER_GAP_OR_SPACE)}${LETTER_GAP}${letters.at(-1)}`;
  return `(?:${joinedLetters}|${letters.join("[ .]+")})`;
}

function createPhrasePattern(phrase) {
  const words = phrase.split(" ").map(createWordPattern);
  // A keyword ends at a word's end, and a lookalike digit does not split a number: "P04512".
  return `${words.join(WORD_GAP)}${OPTIONAL_SUFFIX}${OPTIONAL_TOTAL}(?![a-z])(?!(?<=\\d)\\d)`;
}

let keywordRules = null;

/** Compiles the several hundred patterns at the first label, not when the app starts. */
function getKeywordRules() {
  keywordRules ??= [
    // Any word before a colon names a field, even an unknown one.
    { field: OTHER_FIELD, pattern: /[a-z]{3,}(?=\.? ?:)/y },
    ...Object.entries(PHRASES_BY_FIELD).flatMap(([field, phrases]) =>
      phrases.map((phrase) => ({ field, pattern: new RegExp(createPhrasePattern(phrase), "y") })),
    ),
  ];
  return keywordRules;
}

/** Without diacritics, "mẫu" (sample) equals "màu" (colour), and "cơ sở" (site) "cỡ số" (size). */
const OTHER_FIELD_HOMOGRAPH = /^(mẫu|cơ sở)/i;

/** Without diacritics, "cỡ" (size) equals "có", "cỏ" and "Co., Ltd". */
const SIZE_HOMOGRAPH = /^c\W*[o0qóòỏọôốổộơờ]\W*$/i;

/** Returns `line` in lower case without diacritics, with every character at its original index. */
function foldLine(line) {
  return line
    .split("")
    .map((character) => createSearchText(character)[0] ?? character)
    .join("");
}

function matchLongestKeyword(foldedLine, start) {
  let longest = null;
  for (const { field, pattern } of getKeywordRules()) {
    pattern.lastIndex = start;
    if (pattern.test(foldedLine) && pattern.lastIndex >= (longest?.end ?? start)) {
      longest = { field, start, end: pattern.lastIndex };
    }
  }
  return longest;
}

/** A code such as "C01" is a value, although its lookalikes spell "COL". */
function isMostlyDigits(text) {
  return text.replace(/\D/g, "").length > text.replace(/[^a-z]/g, "").length;
}

/** Returns the field of `keyword`, corrected by the diacritics that folding removed. */
function resolveField(line, keyword) {
  const printedText = line.slice(keyword.start, keyword.end);
  if (OTHER_FIELD_HOMOGRAPH.test(printedText)) return OTHER_FIELD;
  const isSizeLine = /^c.\s*(:\s*(\d+|\d?x*[sml])?)?$/i.test(line);
  return SIZE_HOMOGRAPH.test(printedText) && !isSizeLine ? PLAIN_TEXT : keyword.field;
}

/**
 * Finds the field keywords in one NFC line of a label, tolerating OCR slips.
 *
 * @returns {{ field: string, start: number, end: number }[]} In reading order.
 */
export function findKeywords(line) {
  const foldedLine = foldLine(line);
  const keywords = [];
  let scannedIndex = 0;
  // A word after a hyphen belongs to a code such as "HK-PO-22".
  for (const { index } of foldedLine.matchAll(/(?<![a-z0-9]-?)[a-z0-9]/g)) {
    const keyword = index < scannedIndex ? null : matchLongestKeyword(foldedLine, index);
    if (!keyword || isMostlyDigits(foldedLine.slice(index, keyword.end))) continue;
    scannedIndex = keyword.end;
    const field = resolveField(line, keyword);
    if (field !== PLAIN_TEXT) keywords.push({ ...keyword, field });
  }
  return keywords;
}
