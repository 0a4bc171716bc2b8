import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
  MAX_LABEL_LENGTH,
  MAX_UNIT_LENGTH,
  formatValueForInput,
} from "../../../domain/measurements";
import { getTextError } from "../../../domain/textLimits";
import { normalizeText } from "../../../utils/text";
import useMeasurementParser from "./useMeasurementParser";

/**
 * Holds the input for the specification of `series`. While `isSymmetric`, `upperTolerance` stands
 * for both sides. `getValidSpecification()` returns the fields, or null after setting `errors`.
 */
export default function useSpecificationForm(series) {
  const { t } = useTranslation();
  const parseValue = useMeasurementParser();
  const [edits, setEdits] = useState({});
  const [errors, setErrors] = useState({});
  const values = {
    label: series.label,
    unit: series.unit,
    specifiedValue: formatValueForInput(series.specifiedValue),
    lowerTolerance: formatValueForInput(series.lowerTolerance),
    upperTolerance: formatValueForInput(series.upperTolerance),
    isSymmetric: series.lowerTolerance === series.upperTolerance,
    ...edits,
  };

  function updateValues(changes) {
    setEdits((current) => ({ ...current, ...changes }));
    setErrors({});
  }

  function setIsSymmetric(isSymmetric) {
    const tolerance = values.upperTolerance || values.lowerTolerance;
    updateValues({ isSymmetric, lowerTolerance: tolerance, upperTolerance: tolerance });
  }

  function getValidSpecification() {
    const specified = parseValue(values.specifiedValue);
    const upper = parseValue(values.upperTolerance);
    const lower = values.isSymmetric ? upper : parseValue(values.lowerTolerance);
    const lacksSpecifiedValue =
      specified.value === null && (upper.value ?? lower.value ?? null) !== null;
    const newErrors = {
      label: getTextError(t, values.label, { isRequired: true, maxLength: MAX_LABEL_LENGTH }),
      unit: getTextError(t, values.unit, { maxLength: MAX_UNIT_LENGTH }),
      specifiedValue: lacksSpecifiedValue
        ? t("item.measurements.error.specifiedValueRequired")
        : specified.errorMessage,
      lowerTolerance: lower.errorMessage,
      upperTolerance:
        upper.value < 0 ? t("item.measurements.error.negativeTolerance") : upper.errorMessage,
    };
    setErrors(newErrors);
    if (Object.values(newErrors).some(Boolean)) return null;
    return {
      label: normalizeText(values.label),
      unit: normalizeText(values.unit),
      specifiedValue: specified.value,
      // A drawing writes the lower tolerance with or without its minus sign.
      lowerTolerance: lower.value === null ? null : Math.abs(lower.value),
      upperTolerance: upper.value,
    };
  }

  const isEdited = Object.keys(edits).length > 0;
  return { values, errors, isEdited, updateValues, setIsSymmetric, getValidSpecification };
}
