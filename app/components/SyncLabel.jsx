import { View } from "react-native";
import { tones } from "../theme";
import AppText from "./AppText";
import Icon from "./Icon";
import styles from "./SyncLabel.styles";
import Touchable from "./Touchable";

const HIT_SLOP = 14;

/** A sync state as an icon and a word. With `onPress` it is a button. */
export default function SyncLabel({ icon, tone, label, accessibilityLabel = label, onPress }) {
  const { color } = tones[tone];
  const content = (
    <>
      <Icon name={icon} size={15} color={color} />
      <AppText variant="secondary" color={color} numberOfLines={1} isTabular style={styles.text}>
        {label}
      </AppText>
    </>
  );
  const commonProps = { accessibilityLabel, style: styles.label };
  if (!onPress) {
    return (
      <View accessible {...commonProps}>
        {content}
      </View>
    );
  }
  return (
    <Touchable hitSlop={HIT_SLOP} onPress={onPress} {...commonProps}>
      {content}
    </Touchable>
  );
}
