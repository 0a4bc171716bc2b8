import { View } from "react-native";
import { colors } from "../theme";
import { clamp } from "../utils/clamp";
import styles from "./ProgressBar.styles";

/** `progress` runs from 0 to 1. */
export default function ProgressBar({ progress, label, color = colors.accent, style }) {
  const percent = Math.round(clamp(progress, 0, 1) * 100);
  return (
    <View
      accessibilityRole="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}
