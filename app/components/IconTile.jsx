import { View } from "react-native";
import { tones } from "../theme";
import Icon from "./Icon";
import styles from "./IconTile.styles";

export default function IconTile({ icon, tone = "accent", isLarge = false }) {
  const { color, surface } = tones[tone];
  return (
    <View style={[styles.tile, isLarge && styles.largeTile, { backgroundColor: surface }]}>
      <Icon name={icon} size={isLarge ? 38 : 20} color={color} />
    </View>
  );
}
