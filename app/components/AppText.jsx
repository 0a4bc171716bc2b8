import { Text } from "react-native";
import { colors, MAX_FONT_SCALE, typography } from "../theme";
import styles from "./AppText.styles";

/** Text in one of the theme's `typography` variants. */
export default function AppText({
  variant = "body",
  color,
  isMuted = false,
  isCentered = false,
  isTabular = false,
  style,
  ...textProps
}) {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: color ?? (isMuted ? colors.textMuted : colors.text) },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}
