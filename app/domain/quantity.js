import { normalizeText } from "../utils/text";

export const MAX_QUANTITY = 999_999_999;

/** Plain digits, or groups of three that are joined by one kind of separator. */
const WHOLE_NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}([,. ])\d{3}(\2\d{3})*)$/;

/**
 * Parses a count of pieces: "1200", "1,200", "1.200" and "1 200" are all 1200.
 * Returns `{ value }`, with null for blank `text`, or `{ error }`.
 */
export function parseQuantity(text, { minimum = 0, maximum = MAX_QUANTITY } = {}) {
  const normalizedText = normalizeText(text);
  if (normalizedText === "") return { value: null };
  if (!WHOLE_NUMBER_PATTERN.test(normalizedText)) return { error: "notWholeNumber" };

  const value = Number(normalizedText.replace(/\D/g, ""));
  if (value < minimum) return { error: "tooSmall" };
  if (value > maximum) return { error: "tooLarge" };
  return { value };
}
