import { View } from "react-native";
import { tones } from "../theme";
import AppText from "./AppText";
import styles from "./Avatar.styles";

/** A circle with the first letter of `name`. `tone` is a key of the theme's `tones`. */
export default function Avatar({ name, tone = "accent", isLarge = false }) {
  const { color, surface } = tones[tone];
  return (
    <View
      aria-hidden
      style={[styles.avatar, isLarge && styles.large, { backgroundColor: surface }]}
    >
      <AppText variant={isLarge ? "title" : "rowTitle"} color={color} allowFontScaling={false}>
        {name.charAt(0).toUpperCase()}
      </AppText>
    </View>
  );
}
