import { memo } from "react";
import { useTranslation } from "react-i18next";
import Chip from "../../components/Chip";
import { getTranslationHint } from "../../domain/suggestionSets";
import { colors } from "../../theme";
import { joinDetails } from "../../utils/text";

/** A planned shot shows a ring until it is taken, and a tick afterwards. */
function DescriptionChip({
  description,
  photoCount,
  isRequired,
  isSelected,
  onSelect,
  ...chipProps
}) {
  const { t, i18n } = useTranslation();
  const isTaken = photoCount > 0;
  const shotListIcon = isTaken ? "checkmark" : "ellipse-outline";
  const translation = getTranslationHint(description, i18n.language);
  return (
    <Chip
      label={description}
      caption={translation}
      icon={isRequired ? shotListIcon : null}
      iconColor={isTaken ? colors.success : colors.textMuted}
      suffix={isTaken && (isSelected || !isRequired) ? String(photoCount) : null}
      isSelected={isSelected}
      accessibilityLabel={description}
      accessibilityHint={joinDetails(
        translation,
        isRequired && t("capture.onShotList"),
        isTaken && t("common.photoCount", { count: photoCount }),
      )}
      onPress={() => onSelect(description)}
      {...chipProps}
    />
  );
}

// The bar holds dozens of chips and renders several times per shot.
export default memo(DescriptionChip);
