import { View } from "react-native";
import { colors } from "../theme";
import AppText from "./AppText";
import styles from "./SegmentedControl.styles";
import Touchable from "./Touchable";

/** A single choice among `options`, each `{ value, label }`. `label` names the group. */
export default function SegmentedControl({ label, options, value, onChange, disabled, style }) {
  return (
    <View accessibilityRole="radiogroup" accessibilityLabel={label} style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            accessibilityRole="radio"
            accessibilityLabel={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.option}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <AppText
                variant="control"
                color={isSelected ? colors.accent : colors.textMuted}
                numberOfLines={2}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
