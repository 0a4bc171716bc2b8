// Control characters other than the line feed, unpaired surrogates and noncharacters, most of
// which make XML invalid.
const UNPRINTABLE_CHARACTERS = /[\0-\x09\x0b-\x1f\x7f-\x9f\ud800-\udfff\ufffe\uffff]/gu;

/** Returns the user's `text` as every writer can hold it. Null gives an empty string. */
export function cleanText(text) {
  return (text ?? "")
    .replace(/\r\n?|[\u2028\u2029]/g, "\n")
    .replace(/\t/g, " ")
    .replace(UNPRINTABLE_CHARACTERS, "")
    .normalize("NFC");
}

/** Returns `text` within `maxLength` UTF-16 units, ending in an ellipsis if it was shortened. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return `${cleanText(text.slice(0, maxLength - 1)).trimEnd()}…`;
}

/** Formats ascending `numbers` with runs of three or more as ranges: "4, 60, 61, 63–65". */
export function formatNumberRanges(numbers) {
  const runs = [];
  for (const number of numbers) {
    const run = runs.at(-1);
    if (run?.at(-1) === number - 1) run.push(number);
    else runs.push([number]);
  }
  return runs
    .map((run) => (run.length > 2 ? `${run[0]}–${run.at(-1)}` : run.join(", ")))
    .join(", ");
}
