import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import Chip from "../../../components/Chip";
import ChipScroller from "../../../components/ChipScroller";
import { formatMeasurementValue } from "../../../domain/measurements";
import { joinDetails } from "../../../utils/text";
import { getToleranceAppearance } from "./toleranceAppearance";

/** Keeps the previous sample in view beside the selected one. */
const LEADING_SPACE = 140;

/** The samples of a series. The row scrolls to the selected one, or to the last for a new sample. */
export default function SampleChips({ samples, selectedSampleId, onSelect }) {
  const { t, i18n } = useTranslation();
  const scrollRef = useRef(null);
  const [offsetsById, setOffsetsById] = useState({});
  const targetOffset = offsetsById[selectedSampleId ?? samples.at(-1).id] ?? 0;

  useEffect(() => {
    scrollRef.current.scrollTo({ x: Math.max(0, targetOffset - LEADING_SPACE), animated: false });
  }, [targetOffset]);

  function storeOffset(id, { x }) {
    setOffsetsById((current) => ({ ...current, [id]: x }));
  }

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
        onLayout={({ nativeEvent }) => storeOffset(id, nativeEvent.layout)}
      />
    );
  }

  return <ChipScroller ref={scrollRef}>{samples.map(renderChip)}</ChipScroller>;
}
