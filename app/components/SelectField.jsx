import { View } from "react-native";
import { colors } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import styles from "./SelectField.styles";
import fieldStyles from "./TextField.styles";
import Touchable from "./Touchable";

/** Looks like a TextField, and opens a picker for its `value`. */
export default function SelectField({ label, value, icon = "chevron-down", onPress, style }) {
  return (
    <View style={[fieldStyles.field, style]}>
      <AppText variant="secondary" isMuted style={fieldStyles.caption}>
        {label}
      </AppText>
      <Touchable
        accessibilityLabel={`${label}: ${value}`}
        onPress={onPress}
        style={[fieldStyles.frame, styles.frame]}
      >
        <AppText numberOfLines={2} style={styles.value}>
          {value}
        </AppText>
        <Icon name={icon} size={18} color={colors.textMuted} />
      </Touchable>
    </View>
  );
}
