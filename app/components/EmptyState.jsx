import { View } from "react-native";
import AppText from "./AppText";
import Button from "./Button";
import styles from "./EmptyState.styles";
import IconTile from "./IconTile";

/** A centered icon, title, sentence and action, for empty, error and permission states. */
export default function EmptyState({
  icon,
  tone,
  title,
  message,
  actionLabel,
  actionIcon,
  onAction,
  style,
  children,
}) {
  return (
    <View style={[styles.container, style]}>
      <IconTile icon={icon} tone={tone} isLarge />
      <AppText variant="heading" accessibilityRole="header" isCentered style={styles.title}>
        {title}
      </AppText>
      {message ? (
        <AppText isMuted isCentered>
          {message}
        </AppText>
      ) : null}
      {onAction ? (
        <Button label={actionLabel} icon={actionIcon} onPress={onAction} style={styles.action} />
      ) : null}
      {children}
    </View>
  );
}
