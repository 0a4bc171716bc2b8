import { createInstance } from "i18next";
import en from "./en";
import vi from "./vi";

/** Each language under its own name, which is never translated. */
export const LANGUAGE_OPTIONS = [
  { value: "en", label: "English" },
  { value: "vi", label: "Tiếng Việt" },
];

export const i18n = createInstance();

i18n.init({
  resources: { en: { translation: en }, vi: { translation: vi } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // Nothing is rendered as HTML, and the document writers escape their own XML.
  interpolation: { escapeValue: false },
});

/** Returns a translate function fixed to `language`, whatever the interface language is. */
export function getTranslator(language) {
  return i18n.getFixedT(language);
}
