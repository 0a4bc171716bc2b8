import { View } from "react-native";
import { colors } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import styles from "./ToolBar.styles";
import Touchable from "./Touchable";

function getActionColor({ isDestructive, isActive }) {
  if (isDestructive) return colors.danger;
  return isActive ? colors.accent : colors.text;
}

/**
 * A bottom strip of actions, each `{ icon, label, onPress, isActive?, isDestructive?, disabled? }`.
 * Falsy entries are skipped.
 */
export default function ToolBar({ actions, style }) {
  return (
    <View accessibilityRole="toolbar" style={[styles.bar, style]}>
      {actions.filter(Boolean).map((action) => (
        <Touchable
          key={action.label}
          accessibilityLabel={action.label}
          aria-selected={action.isActive}
          disabled={action.disabled}
          onPress={action.onPress}
          style={styles.action}
        >
          <Icon name={action.icon} color={getActionColor(action)} />
          <AppText
            variant="caption"
            color={getActionColor(action)}
            maxFontSizeMultiplier={1.15}
            numberOfLines={1}
            style={styles.label}
          >
            {action.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
