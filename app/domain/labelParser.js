import { findKeywords, OTHER_FIELD } from "./labelKeywords";
import { isSizeRun, readFieldValues, trimPunctuation, UNITS } from "./labelValues";

/** One table cell: "12 OF 80", "24 PCS", "ONE SIZE", or a single word. */
const TABLE_CELL = new RegExp(
  `\\d+ ?(?:[o0]f|/) ?\\d+(?!\\S)|[\\d.,]+ (?:${UNITS})(?!\\S)|\\S+ size\\b|\\S+`,
  "gi",
);

/** A unit that heads a table's last column: "COLOR SIZE PCS". */
const UNIT_HEADING = new RegExp(`^[\\s|]+(?:${UNITS})\\W*$`, "i");

/** Labels typeset with Chinese fonts use these in place of the ASCII separators. */
const FULL_WIDTH_PUNCTUATION = /[：；，．＃／（）]/g;

/** A keyword without a colon of its own, where a value is due, is part of that value. */
function isPartOfValue(line, keyword, previousKeyword) {
  const textBefore = line.slice(previousKeyword.end, keyword.start);
  const textAfter = line.slice(keyword.end);
  const isValueDue = /^[ .#)]*: ?$|\d\/$/.test(textBefore);
  return isValueDue && !/^[ .]*[:;#]/.test(textAfter);
}

/**
 * Splits a line into `{ field, text }` segments, each a keyword and what follows it. Returns no
 * segment for a line without keywords, and for a sentence that merely mentions one.
 */
function splitIntoSegments(line) {
  const keywords = findKeywords(line).filter(
    (keyword, index, all) => index === 0 || !isPartOfValue(line, keyword, all[index - 1]),
  );
  return keywords
    .map((keyword, index) => {
      const text = line.slice(keyword.end, keywords[index + 1]?.start);
      const isInSentence =
        index === 0 && /\p{L} $/u.test(line.slice(0, keyword.start)) && /^ \p{L}{4}/u.test(text);
      return { field: isInSentence ? OTHER_FIELD : keyword.field, text };
    })
    .filter((segment, index, all) => !isTranslatedByNext(segment, all[index + 1]));
}

/** A bilingual label names a field twice: "Colour (Màu): Taupe". */
function isTranslatedByNext(segment, nextSegment) {
  return (
    segment.field !== OTHER_FIELD && segment.field === nextSegment?.field && !hasValue(segment)
  );
}

function hasValue(segment) {
  return trimPunctuation(segment.text) !== "";
}

/** Reads "COLOR: RED SIZE: S", and also "COLOR/SIZE: RED/S". */
function readInlineLine(segments) {
  const [first, second] = segments;
  if (second && first.text.trim() === "/") {
    const parts = trimPunctuation(second.text).split("/");
    if (parts.length === 2) {
      const pair = [first, second].map(({ field }, index) => ({ field, text: parts[index] }));
      return [...pair, ...segments.slice(2)];
    }
  }
  return segments;
}

/** Splits a table row into one cell per header field, or returns null when it does not fit. */
function splitTableRow(row, fields) {
  const columns = row.split(/\s*[\t|]\s*| {2,}/).filter(Boolean);
  if (columns.length === fields.length) return columns;

  const cells = row.match(TABLE_CELL);
  const extraCount = cells.length - fields.length;
  if (extraCount < 0) return null;
  // Extra words belong to the colour, the only field that is often several words long.
  const wideIndex = fields.includes("color") ? fields.indexOf("color") : fields.length - 1;
  cells.splice(
    wideIndex,
    extraCount + 1,
    cells.slice(wideIndex, wideIndex + extraCount + 1).join(" "),
  );
  return cells;
}

function endsWithNumber(row) {
  return /\d$/.test(row);
}

/** Reads the rows under a header such as "COLOR SIZE QTY", up to the first that does not fit. */
function readTable(fields, rows) {
  const segments = [];
  for (const row of rows) {
    const cells = splitTableRow(row, fields);
    if (!cells || endsWithNumber(row) !== endsWithNumber(rows[0])) break;
    segments.push(...fields.map((field, index) => ({ field, text: cells[index] })));
  }
  return segments;
}

/** Pairs a column of keywords with the column of values that follows it. */
function readColumns(fields, rows) {
  // With fewer values than keywords, the first fields were left blank.
  const filledFields = fields.slice(Math.max(0, fields.length - rows.length));
  return filledFields.map((field, index) => ({ field, text: rows[index] }));
}

/** "COLOR S M L" heads a table with a colour in each row and a quantity under each size. */
function createMatrixBlocks(sizeRun) {
  const quantityFields = sizeRun.split(/\s+/).map(() => OTHER_FIELD);
  return [
    { inline: [{ field: "size", text: sizeRun }] },
    { headers: [["color", ...quantityFields]], rows: [] },
  ];
}

/** Under a bare keyword, a value can start with that keyword: "PO NO." above "PO4512". */
function isPrefixedValue(line, segments, block) {
  const [segment] = segments;
  const isValueDue = block?.rows?.length === 0 && block.headers.at(-1).join() === segment.field;
  const isBareValue = segments.length === 1 && hasValue(segment) && !/[:;#]/.test(line);
  return isValueDue && isBareValue && segment.field !== OTHER_FIELD;
}

/**
 * Groups lines into blocks: lines of bare keywords (`headers`), then the keyword-free lines under
 * them (`rows`). A line that holds both keywords and values is a block of its own (`inline`).
 */
function groupLines(lines) {
  const blocks = [];
  for (const line of lines) {
    const segments = splitIntoSegments(line);
    const block = blocks.at(-1);
    if (segments.length === 0 || isPrefixedValue(line, segments, block)) {
      block?.rows?.push(line);
    } else if (segments[0].field === "color" && isSizeRun(segments[0].text.trim())) {
      blocks.push(...createMatrixBlocks(segments[0].text.trim()));
    } else if (segments.some((segment) => hasValue(segment) && !UNIT_HEADING.test(segment.text))) {
      blocks.push({ inline: segments });
    } else {
      const header = segments.map((segment) => segment.field);
      if (UNIT_HEADING.test(segments.at(-1).text)) header.push(OTHER_FIELD);
      if (block?.rows?.length === 0) block.headers.push(header);
      else blocks.push({ headers: [header], rows: [] });
    }
  }
  return blocks;
}

function readBlock({ inline, headers, rows }) {
  if (inline) return readInlineLine(inline);
  const lastHeader = headers.at(-1);
  return lastHeader.length > 1 ? readTable(lastHeader, rows) : readColumns(headers.flat(), rows);
}

/**
 * Extracts the fields of a carton label from recognized text. Values are returned as printed, once
 * each, in reading order.
 *
 * @param {string} text
 * @returns {{ po: string[], cartonNumber: string[], color: string[], size: string[] }}
 */
export function parseLabelText(text) {
  const lines = text
    .normalize("NFC")
    .replace(FULL_WIDTH_PUNCTUATION, (character) => character.normalize("NFKC"))
    .split(/\r?\n/)
    .map((line) => line.trim())
    .filter((line) => trimPunctuation(line) !== "");
  const segments = groupLines(lines).flatMap(readBlock);
  const readValues = (field) => [
    ...new Set(
      segments
        .filter((segment) => segment.field === field)
        .flatMap((segment) => readFieldValues(field, segment.text)),
    ),
  ];
  return {
    po: readValues("po"),
    cartonNumber: readValues("cartonNumber"),
    color: readValues("color"),
    size: readValues("size"),
  };
}
