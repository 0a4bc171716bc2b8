import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_DEFECT_QUANTITY } from "../database/defects";
import { TEXT_LIMITS, getTextError } from "../domain/textLimits";
import { confirmDiscard } from "../stores/dialogStore";
import { normalizeText } from "../utils/text";
import useQuantityParser from "./useQuantityParser";

const QUANTITY_LIMITS = { minimum: 1, maximum: MAX_DEFECT_QUANTITY };

/**
 * Holds the input for a defect. `defect` is a stored row, or the starting fields of a new one.
 * `getValidFields()` returns the fields to store, or null after setting `errors`.
 */
export default function useDefectForm(defect) {
  const { t } = useTranslation();
  const parseQuantity = useQuantityParser();
  const [edits, setEdits] = useState({});
  const [errors, setErrors] = useState({});
  const values = {
    defectClass: defect.defectClass ?? "major",
    description: defect.description ?? "",
    itemId: defect.itemId ?? null,
    quantityText: String(defect.quantity ?? 1),
    countsTowardAql: defect.countsTowardAql ?? true,
    ...edits,
  };
  const { value: quantity, errorMessage } = parseQuantity(values.quantityText, QUANTITY_LIMITS);
  const isEdited = Object.keys(edits).length > 0;

  function updateValues(changes) {
    setEdits((current) => ({ ...current, ...changes }));
    setErrors({});
  }

  function getValidFields() {
    const { defectClass, description, itemId, countsTowardAql } = values;
    const newErrors = {
      description: getTextError(t, description, {
        isRequired: !defect.id || defect.description !== "",
        maxLength: TEXT_LIMITS.description,
      }),
      quantity: errorMessage ?? (quantity === null ? t("common.required") : null),
    };
    setErrors(newErrors);
    if (newErrors.description || newErrors.quantity) return null;
    return {
      defectClass,
      description: normalizeText(description),
      itemId,
      quantity,
      countsTowardAql,
    };
  }

  async function confirmClose() {
    return !isEdited || confirmDiscard(t);
  }

  return { values, quantity, errors, isEdited, updateValues, getValidFields, confirmClose };
}
