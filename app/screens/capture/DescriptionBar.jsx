import { useCallback, useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import IconButton from "../../components/IconButton";
import styles from "./DescriptionBar.styles";
import DescriptionChip from "./DescriptionChip";

/** How much of the previous chip stays in view beside the selected one. */
const LEADING_SPACE = 56;

/** The search button and the description chips, scrolled to keep the selected one in view. */
export default function DescriptionBar({
  chips,
  selectedDescription,
  disabled,
  onSelect,
  onSearch,
}) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollRef = useRef(null);
  const rowRef = useRef(null);
  const selectedChipRef = useRef(null);
  const selectedIndex = chips.findIndex((chip) => chip.description === selectedDescription);

  // A stable handler lets the memoized chips skip the renders that a shot causes.
  const onSelectRef = useRef(onSelect);
  useEffect(() => {
    onSelectRef.current = onSelect;
  });
  const handleSelect = useCallback((description) => onSelectRef.current(description), []);

  const scrollToSelection = useEffectEvent(() => {
    const scrollTo = (x) => scrollRef.current?.scrollTo({ x, animated: !isMotionReduced });
    if (selectedIndex <= 0) scrollTo(0);
    else selectedChipRef.current.measureLayout(rowRef.current, (x) => scrollTo(x - LEADING_SPACE));
  });
  useEffect(() => {
    scrollToSelection();
  }, [selectedDescription, selectedIndex]);

  return (
    <View style={styles.bar}>
      <IconButton
        icon="search"
        label={t("capture.picker.placeholder")}
        disabled={disabled}
        onPress={onSearch}
      />
      <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false}>
        <View ref={rowRef} collapsable={false} style={styles.chips}>
          {chips.map((chip, index) => (
            <DescriptionChip
              key={chip.description}
              ref={index === selectedIndex ? selectedChipRef : undefined}
              {...chip}
              isSelected={index === selectedIndex}
              disabled={disabled}
              onSelect={handleSelect}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
