import { useCallback } from "react";
import { useTranslation } from "react-i18next";

/** Returns a function that gives the text for an error, by its `code`. */
export default function useErrorMessage() {
  const { t } = useTranslation();
  return useCallback((error) => t([`errors.${error.code}`, "errors.unknown"]), [t]);
}
