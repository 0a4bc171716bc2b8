import { useTranslation } from "react-i18next";
import { MAX_QUANTITY, parseQuantity } from "../domain/quantity";

/** Returns `parse(text, limits)`: `parseQuantity`, with a translated `errorMessage` on failure. */
export default function useQuantityParser() {
  const { t } = useTranslation();
  return function parse(text, { minimum = 0, maximum = MAX_QUANTITY } = {}) {
    const { value, error } = parseQuantity(text, { minimum, maximum });
    if (!error) return { value };
    return { errorMessage: t(`aql.quantityError.${error}`, { minimum, maximum }) };
  };
}
