import { ActivityIndicator } from "react-native";
import { colors } from "../theme";
import AppText from "./AppText";
import styles from "./Button.styles";
import Icon from "./Icon";
import Touchable from "./Touchable";

const LABEL_COLORS = {
  primary: colors.onAccent,
  secondary: colors.text,
  danger: colors.danger,
  link: colors.accent,
  quiet: colors.textMuted,
  dangerLink: colors.danger,
};

const TEXT_VARIANTS = ["link", "quiet", "dangerLink"];

/** `variant` is a key of LABEL_COLORS. A screen has one primary button. */
export default function Button({
  label,
  icon,
  variant = "primary",
  isCompact = false,
  isLoading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const color = LABEL_COLORS[variant];
  const isText = TEXT_VARIANTS.includes(variant);
  const isSmall = isText || isCompact;
  const surfaceStyle = variant === "primary" ? styles.primary : styles.secondary;
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      style={[styles.button, isSmall && styles.compact, isText ? styles.text : surfaceStyle, style]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={color} />}
      {!isLoading && icon ? <Icon name={icon} size={isSmall ? 17 : 21} color={color} /> : null}
      <AppText
        variant={isSmall ? "control" : "rowTitle"}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
