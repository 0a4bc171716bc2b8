import { useCallback, useEffect, useEffectEvent, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import IconButton from "../../components/IconButton";
import styles from "./DescriptionBar.styles";
import DescriptionChip from "./DescriptionChip";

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
  const scrollOffset = useRef(0);
  const [visibleWidth, setVisibleWidth] = useState(0);
  const selectedIndex = chips.findIndex((chip) => chip.description === selectedDescription);

  // A stable handler lets the memoized chips skip the renders that a shot causes.
  const onSelectRef = useRef(onSelect);
  useEffect(() => {
    onSelectRef.current = onSelect;
  });
  const handleSelect = useCallback((description) => onSelectRef.current(description), []);

  function scrollTo(x) {
    scrollRef.current?.scrollTo({ x: Math.max(0, x), animated: !isMotionReduced });
  }

  /** A chip that is already in view stays where the thumb found it. */
  function revealChip(x, y, width) {
    const offset = scrollOffset.current;
    if (x < offset || x + width > offset + visibleWidth) scrollTo(x - (visibleWidth - width) / 2);
  }

  const scrollToSelection = useEffectEvent(() => {
    if (selectedIndex <= 0 || visibleWidth === 0) scrollTo(0);
    else selectedChipRef.current.measureLayout(rowRef.current, revealChip);
  });
  useEffect(() => {
    scrollToSelection();
  }, [selectedDescription, selectedIndex, visibleWidth]);

  return (
    <View style={styles.bar}>
      <IconButton
        icon="search"
        label={t("capture.picker.placeholder")}
        disabled={disabled}
        onPress={onSearch}
      />
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.x;
        }}
        onLayout={({ nativeEvent }) => setVisibleWidth(nativeEvent.layout.width)}
      >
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
