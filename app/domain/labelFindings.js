import { createComparisonKey } from "../utils/text";
import { parseLabelText } from "./labelParser";

/** Returns a label's values as `{ field, value }`: the parsed fields in order, then the barcodes. */
export function listLabelValues({ text, barcodes }) {
  const valuesByField = { ...parseLabelText(text), barcode: barcodes.map(({ data }) => data) };
  return Object.entries(valuesByField).flatMap(([field, values]) =>
    values.map((value) => ({ field, value })),
  );
}

/** Returns whether `value` is one of the entries of `list`, a text such as "3, 12; 40". */
export function hasListEntry(list, value) {
  const createKey = (entry) => createComparisonKey(entry).replace(/^0+(?=\d+$)/, "");
  return (list ?? "").split(/[,;]/).some((entry) => createKey(entry) === createKey(value));
}

/** Returns `text` with `addition` appended after `separator`, or `addition` alone if it is empty. */
export function appendText(text, separator, addition) {
  return text?.trim() ? `${text.trimEnd()}${separator}${addition}` : addition;
}
