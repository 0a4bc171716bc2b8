import { ScrollView } from "react-native";
import styles from "./ChipScroller.styles";

/** One row of chips that scrolls sideways through the screen margin and keeps the keyboard open. */
export default function ChipScroller({ children, ...scrollProps }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
      contentContainerStyle={styles.content}
      {...scrollProps}
    >
      {children}
    </ScrollView>
  );
}
