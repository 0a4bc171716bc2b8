import { View } from "react-native";
import { colors } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import IconTile from "./IconTile";
import styles from "./ListRow.styles";
import Touchable from "./Touchable";

/**
 * A row of a Card. It starts with an `icon` tile or a `left` element and ends with `value`, a
 * `right` element or, when pressable, a chevron. `children` go under the title.
 */
export default function ListRow({
  title,
  titleLines = 2,
  subtitle,
  subtitleLines,
  value,
  icon,
  left,
  right,
  isDestructive = false,
  onPress,
  hasChevron = Boolean(onPress) && !right && !isDestructive,
  children,
  ...touchableProps
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={isDestructive ? "danger" : "accent"} /> : left}
      <View style={styles.texts}>
        <AppText
          variant="rowLabel"
          color={isDestructive ? colors.danger : colors.text}
          numberOfLines={titleLines}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" numberOfLines={subtitleLines} isMuted>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {value ? (
        <AppText numberOfLines={2} isMuted style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {right}
      {hasChevron && <Icon name="chevron-forward" size={18} color={colors.textMuted} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      style={styles.row}
      pressedStyle={styles.pressed}
      onPress={onPress}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}
