import { View } from "react-native";
import { tones } from "../theme";
import AppText from "./AppText";
import styles from "./Badge.styles";
import Icon from "./Icon";

/** `tone` is a key of the theme's `tones`. */
export default function Badge({ label, icon, tone = "neutral", style }) {
  const { color, surface } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: surface }, style]}>
      {icon ? <Icon name={icon} size={14} color={color} /> : null}
      <AppText variant="badge" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}
