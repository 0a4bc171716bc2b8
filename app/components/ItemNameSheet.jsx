import { useTranslation } from "react-i18next";
import { TEXT_LIMITS } from "../domain/textLimits";
import PromptSheet from "./PromptSheet";

/** A PromptSheet for an item's name. */
export default function ItemNameSheet(promptProps) {
  const { t } = useTranslation();
  return (
    <PromptSheet
      label={t("reports.item.name")}
      placeholder={t("reports.item.namePlaceholder")}
      maxLength={TEXT_LIMITS.itemName}
      {...promptProps}
    />
  );
}
