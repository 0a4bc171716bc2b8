import { FlatList, View } from "react-native";
import styles from "./Card.styles";
import { LIST_WINDOW_SIZE } from "./listWindowSize";

function Rule() {
  return <View style={styles.rule} />;
}

/** A virtualized Card of `rows`, each with an `id`, for a Sheet with `isScrollable={false}`. */
export default function CardList({ rows, renderRow }) {
  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item: row }) => renderRow(row)}
      ItemSeparatorComponent={Rule}
      windowSize={LIST_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.card}
    />
  );
}
