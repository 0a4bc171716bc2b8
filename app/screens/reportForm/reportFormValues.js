import { getTextError, TEXT_LIMITS } from "../../domain/textLimits";
import { normalizeText } from "../../utils/text";

const TEXT_RULES = {
  title: { isRequired: true, maxLength: TEXT_LIMITS.reportTitle },
  client: { maxLength: TEXT_LIMITS.reportField },
  po: { maxLength: TEXT_LIMITS.reportField },
  factory: { maxLength: TEXT_LIMITS.reportField },
  product: { maxLength: TEXT_LIMITS.reportField },
  inspector: { maxLength: TEXT_LIMITS.reportField },
  openedCartons: { maxLength: TEXT_LIMITS.openedCartons },
};

const QUANTITY_FIELDS = ["orderedQuantity", "packedQuantity", "cartonCount"];

/** The fields under "More details". */
export const DETAIL_FIELDS = [
  "inspectionType",
  "product",
  "inspector",
  "openedCartons",
  ...QUANTITY_FIELDS,
];

/** Returns the form's values, in which every typed field is a string, for a full or partial report. */
export function createFormValues(report) {
  const typedFields = [...Object.keys(TEXT_RULES), ...QUANTITY_FIELDS];
  return {
    ...Object.fromEntries(typedFields.map((field) => [field, String(report[field] ?? "")])),
    date: report.date,
    language: report.language,
    inspectionType: report.inspectionType ?? null,
  };
}

/**
 * Returns the header that a re-inspection takes from `source`. What was counted on the earlier
 * visit (packed quantity, cartons, opened cartons) is left out.
 */
export function getReinspectionHeader(source) {
  const { title, client, po, factory, language, product, orderedQuantity } = source;
  return {
    title,
    client,
    po,
    factory,
    language,
    product,
    orderedQuantity,
    inspectionType: "reinspection",
  };
}

/** Returns `{ fields, errors }`: the report's fields, and a message for each invalid value. */
export function parseFormValues(values, { t, parseQuantity }) {
  const fields = { ...values };
  const errors = {};
  for (const [field, rule] of Object.entries(TEXT_RULES)) {
    const error = getTextError(t, values[field], rule);
    if (error) errors[field] = error;
    fields[field] = normalizeText(values[field]) || null;
  }
  for (const field of QUANTITY_FIELDS) {
    const { value, errorMessage } = parseQuantity(values[field]);
    if (errorMessage) errors[field] = errorMessage;
    fields[field] = value;
  }
  return { fields, errors };
}
