import { colors } from "../theme";
import styles from "./FloatingButton.styles";
import Icon from "./Icon";
import Touchable from "./Touchable";

/** The "+" at the bottom right of a list. `label` is its accessibility label. */
export default function FloatingButton({ label, onPress }) {
  return (
    <Touchable accessibilityLabel={label} onPress={onPress} style={styles.button}>
      <Icon name="add" size={30} color={colors.onAccent} />
    </Touchable>
  );
}
