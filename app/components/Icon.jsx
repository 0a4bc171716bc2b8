import Ionicons from "@expo/vector-icons/Ionicons";
import { colors } from "../theme";

/** A decorative icon. The control around it carries the accessibility label. */
export default function Icon({ name, size = 22, color = colors.text, style }) {
  return <Ionicons name={name} size={size} color={color} style={style} aria-hidden />;
}
