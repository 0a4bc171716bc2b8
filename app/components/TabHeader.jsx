import { View } from "react-native";
import AppText from "./AppText";
import styles from "./TabHeader.styles";

/** The large title of a tab, with `right` controls. */
export default function TabHeader({ title, right }) {
  return (
    <View style={styles.header}>
      <AppText
        variant="title"
        accessibilityRole="header"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </AppText>
      {right}
    </View>
  );
}
