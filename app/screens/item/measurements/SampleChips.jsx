import { useRef } from "react";
import { useTranslation } from "react-i18next";
import Chip from "../../../components/Chip";
import ChipScroller from "../../../components/ChipScroller";
import { formatMeasurementValue } from "../../../domain/measurements";
import { joinDetails } from "../../../utils/text";
import { getToleranceAppearance } from "./toleranceAppearance";

/** The samples of a series. The row follows its end while samples are being added. */
export default function SampleChips({ samples, selectedSampleId, onSelect }) {
  const { t, i18n } = useTranslation();
  const scrollRef = useRef(null);

  function renderChip({ id, value, isWithinTolerance }, index) {
    const appearance = getToleranceAppearance(isWithinTolerance);
    const name = t("item.measurements.sample", { number: index + 1 });
    const label = value === null ? "–" : formatMeasurementValue(value, i18n.language);
    return (
      <Chip
        key={id}
        label={label}
        caption={name}
        icon={appearance?.icon}
        iconColor={appearance?.color}
        accessibilityLabel={joinDetails(name, label, appearance && t(appearance.labelKey))}
        isSelected={id === selectedSampleId}
        onPress={() => onSelect(id)}
      />
    );
  }

  function scrollToNewSample() {
    if (!selectedSampleId) scrollRef.current.scrollToEnd({ animated: false });
  }

  return (
    <ChipScroller ref={scrollRef} onContentSizeChange={scrollToNewSample}>
      {samples.map(renderChip)}
    </ChipScroller>
  );
}
