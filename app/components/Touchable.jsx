import { Pressable } from "react-native";
import styles from "./Touchable.styles";

/** A Pressable with the button role that dims while pressed or disabled. */
export default function Touchable({ style, pressedStyle = styles.pressed, disabled, ...props }) {
  return (
    <Pressable
      accessibilityRole="button"
      disabled={disabled}
      style={({ pressed }) => [style, pressed && pressedStyle, disabled && styles.disabled]}
      {...props}
    />
  );
}
