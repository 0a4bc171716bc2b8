import { useTranslation } from "react-i18next";
import { LANGUAGE_OPTIONS } from "../i18n";
import { usePreferencesStore } from "../stores/preferencesStore";
import SegmentedControl from "./SegmentedControl";

const COMPACT_OPTIONS = LANGUAGE_OPTIONS.map(({ value, label }) => ({
  value,
  label: value.toUpperCase(),
  accessibilityLabel: label,
}));

/** Switches the interface language. */
export default function LanguageSwitch({ isCompact = false, style }) {
  const { t, i18n } = useTranslation();
  const setUiLanguage = usePreferencesStore((state) => state.setUiLanguage);

  return (
    <SegmentedControl
      label={t("settings.language")}
      options={isCompact ? COMPACT_OPTIONS : LANGUAGE_OPTIONS}
      value={i18n.language}
      onChange={setUiLanguage}
      style={style}
    />
  );
}
