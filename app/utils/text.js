/** Returns `text` in NFC, trimmed, with each run of whitespace as one space. */
export function normalizeText(text) {
  return text.normalize("NFC").replace(/\s+/g, " ").trim();
}

/** Returns a key that is equal for texts that differ only in case, spacing or composition. */
export function createComparisonKey(text) {
  return normalizeText(text).toLowerCase();
}

/** Joins the non-empty `texts` in lower case and without diacritics, for substring search. */
export function createSearchText(...texts) {
  return createComparisonKey(texts.filter(Boolean).join(" "))
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/đ/g, "d");
}

/** Returns the normalized, non-empty `texts`, keeping the first of those with equal keys. */
export function getUniqueTexts(texts) {
  const textsByKey = new Map();
  for (const text of texts.map(normalizeText)) {
    const key = text.toLowerCase();
    if (text && !textsByKey.has(key)) textsByKey.set(key, text);
  }
  return [...textsByKey.values()];
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(" · ");
}
