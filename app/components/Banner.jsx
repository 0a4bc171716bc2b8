import { View } from "react-native";
import { colors, tones } from "../theme";
import AppText from "./AppText";
import styles from "./Banner.styles";
import Button from "./Button";
import Icon from "./Icon";

/** An inline notice with an optional action. `tone` is a key of the theme's `tones`. */
export default function Banner({
  message,
  icon = "alert-circle",
  tone = "neutral",
  actionLabel,
  onAction,
  style,
}) {
  const { color, surface, border } = tones[tone];
  const backgroundColor = tone === "neutral" ? colors.surface : surface;
  return (
    <View style={[styles.banner, { backgroundColor, borderColor: border }, style]}>
      <Icon name={icon} size={18} color={color} />
      <AppText variant="secondary" accessibilityRole="alert" style={styles.message}>
        {message}
      </AppText>
      {onAction ? <Button variant="link" label={actionLabel} onPress={onAction} /> : null}
    </View>
  );
}
