import { colors } from "../theme";
import Icon from "./Icon";
import styles from "./IconButton.styles";
import Touchable from "./Touchable";

/** A 44-point icon control. `label` is its accessibility label. */
export default function IconButton({
  icon,
  label,
  color,
  isActive = false,
  isPlain = false,
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      accessibilityLabel={label}
      style={[styles.button, !isPlain && styles.framed, isActive && styles.active, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color ?? (isActive ? colors.accent : colors.text)} />
    </Touchable>
  );
}
