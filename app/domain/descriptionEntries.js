import { createSearchText, getUniqueTexts, normalizeText } from "../utils/text";
import { TEXT_LIMITS } from "./textLimits";

export const MAX_LIST_ENTRY_COUNT = 5000;

/** A bullet or a list number in front of an entry: "- ", "• ", "1. ", "12) ". */
const LIST_MARKER = /^(?:[-*•–]|\d{1,4}[.)])\s+/;

export function isEntryTooLong(entry) {
  return [...entry].length > TEXT_LIMITS.description;
}

/** Returns one entry per non-empty line of `text`, without list markers. */
export function parseEntryLines(text) {
  return text
    .split(/[\r\n]+/)
    .map((line) => normalizeText(line).replace(LIST_MARKER, ""))
    .filter(Boolean);
}

/** Returns whether `entries` fit into a list that already holds `storedEntries`. */
export function canAddEntries(storedEntries, entries) {
  return getUniqueTexts([...storedEntries, ...entries]).length <= MAX_LIST_ENTRY_COUNT;
}

/** Returns "vi" if most of `entries` have diacritics, and "en" otherwise. */
export function guessEntryLanguage(entries) {
  const markedEntries = entries.filter((entry) => createSearchText(entry) !== entry.toLowerCase());
  return markedEntries.length * 2 > entries.length ? "vi" : "en";
}
