import { useTranslation } from "react-i18next";
import {
  MAX_DECIMAL_PLACES,
  MAX_MEASUREMENT_VALUE,
  parseMeasurementValue,
} from "../../../domain/measurementParser";
import { formatValueForInput } from "../../../domain/measurements";

/** Returns `parse(text)`: `parseMeasurementValue`, with a translated `errorMessage` on failure. */
export default function useMeasurementParser() {
  const { t, i18n } = useTranslation();
  return function parse(text) {
    const { value, error, candidates = [] } = parseMeasurementValue(text, i18n.language);
    if (!error) return { value };
    const [integer, decimal] = candidates.map(formatValueForInput);
    const errorMessage = t(`item.measurements.error.${error}`, {
      integer,
      decimal,
      decimalPlaces: MAX_DECIMAL_PLACES,
      maximum: MAX_MEASUREMENT_VALUE,
    });
    return { errorMessage };
  };
}
