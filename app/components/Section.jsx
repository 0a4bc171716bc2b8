import { View } from "react-native";
import AppText from "./AppText";
import Button from "./Button";
import styles from "./Section.styles";

/** An uppercase label, with an optional text action or `right` element, above its children. */
export default function Section({
  title,
  actionLabel,
  actionIcon,
  onAction,
  right,
  style,
  children,
}) {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.header}>
        <AppText variant="sectionLabel" accessibilityRole="header" isMuted style={styles.title}>
          {title}
        </AppText>
        {onAction ? (
          <Button
            variant="link"
            icon={actionIcon}
            label={actionLabel}
            onPress={onAction}
            style={styles.action}
          />
        ) : (
          right
        )}
      </View>
      {children}
    </View>
  );
}
