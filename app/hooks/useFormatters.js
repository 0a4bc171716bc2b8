import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createFormatters } from "../i18n/createFormatters";

/** Returns the date and number formatters of the interface language. */
export default function useFormatters() {
  const { language } = useTranslation().i18n;
  return useMemo(() => createFormatters(language), [language]);
}
