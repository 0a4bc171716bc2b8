import { normalizeText } from "../utils/text";

/** The longest text, in characters, that each input accepts. */
export const TEXT_LIMITS = {
  reportTitle: 120,
  reportField: 120,
  openedCartons: 500,
  itemName: 80,
  description: 80,
  listName: 80,
  companyName: 120,
  noteTitle: 120,
  noteBody: 100_000,
};

/** Returns the message for a `text` that breaks its rule, or null. */
export function getTextError(t, text, { isRequired = false, maxLength = Infinity }) {
  const characterCount = [...normalizeText(text)].length;
  if (isRequired && characterCount === 0) return t("common.required");
  if (characterCount > maxLength) return t("common.tooLong", { limit: maxLength });
  return null;
}
