import { View } from "react-native";
import ListRow from "./ListRow";
import styles from "./SwitchRow.styles";

/** A ListRow that is a switch as a whole, so the entire row is its touch target. */
export default function SwitchRow({ value, onValueChange, ...rowProps }) {
  return (
    <ListRow
      accessibilityRole="switch"
      accessibilityLabel={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      right={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
      {...rowProps}
    />
  );
}
