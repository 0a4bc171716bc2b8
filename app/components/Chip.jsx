import { View } from "react-native";
import { colors } from "../theme";
import AppText from "./AppText";
import styles from "./Chip.styles";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** `prefix` and `suffix` are quieter texts beside the label, and `caption` is a line under it. */
export default function Chip({
  label,
  prefix,
  suffix,
  caption,
  icon,
  iconColor = colors.textMuted,
  isSelected = false,
  style,
  ...touchableProps
}) {
  const color = isSelected ? colors.onAccent : colors.text;
  const quietColor = isSelected ? colors.onAccent : colors.textMuted;
  return (
    <Touchable
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      {icon ? <Icon name={icon} size={17} color={isSelected ? color : iconColor} /> : null}
      {prefix ? <AppText color={quietColor}>{prefix}</AppText> : null}
      <View style={styles.texts}>
        <AppText variant="control" color={color} numberOfLines={1}>
          {label}
        </AppText>
        {caption ? (
          <AppText variant="caption" color={quietColor} numberOfLines={1}>
            {caption}
          </AppText>
        ) : null}
      </View>
      {suffix ? (
        <AppText color={quietColor} isTabular>
          {suffix}
        </AppText>
      ) : null}
    </Touchable>
  );
}
