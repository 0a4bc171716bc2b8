import { selectionAsync } from "expo-haptics";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import { colors } from "../theme";
import styles from "./DraggableRows.styles";
import Icon from "./Icon";
import { LIST_WINDOW_SIZE } from "./listWindowSize";
import Touchable from "./Touchable";

const DRAG_DELAY_MS = 120;

/** Leaves short and horizontal swipes to the scroll view and the swipe-back gesture. */
const ACTIVATION_DISTANCE = 8;

/** The dragged row must stay mounted while the list scrolls away from its index. */
const DRAG_WINDOW_SIZE = 21;

/**
 * A virtualized list that looks like a Card, with a drag handle on each row. `getRowName(row)`
 * names the handle for screen readers, which move a row with its actions instead.
 */
export default function DraggableRows({
  rows,
  getRowKey,
  getRowName,
  renderRow,
  onReorder,
  isReadOnly = false,
  ...listProps
}) {
  const { t } = useTranslation();
  const [isDragging, setIsDragging] = useState(false);

  function moveRow(fromIndex, toIndex) {
    if (fromIndex !== toIndex && toIndex >= 0 && toIndex < rows.length)
      onReorder(fromIndex, toIndex);
  }

  function beginDrag() {
    selectionAsync();
    setIsDragging(true);
  }

  function endDrag({ from, to }) {
    setIsDragging(false);
    moveRow(from, to);
  }

  function renderItem({ item: row, getIndex, drag, isActive }) {
    const index = getIndex();
    return (
      <View
        style={[
          styles.row,
          index === 0 && styles.firstRow,
          index === rows.length - 1 && styles.lastRow,
          isActive && styles.activeRow,
        ]}
      >
        <View style={styles.content}>{renderRow(row)}</View>
        {!isReadOnly && (
          <Touchable
            accessibilityLabel={t("common.dragToReorder", { name: getRowName(row) })}
            accessibilityActions={[
              { name: "moveUp", label: t("common.moveUp") },
              { name: "moveDown", label: t("common.moveDown") },
            ]}
            onAccessibilityAction={({ nativeEvent }) =>
              moveRow(index, index + (nativeEvent.actionName === "moveUp" ? -1 : 1))
            }
            delayLongPress={DRAG_DELAY_MS}
            onLongPress={drag}
            style={styles.handle}
          >
            <Icon name="reorder-two-outline" color={colors.textMuted} />
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <DraggableFlatList
      data={rows}
      keyExtractor={getRowKey}
      renderItem={renderItem}
      activationDistance={ACTIVATION_DISTANCE}
      onDragBegin={beginDrag}
      onDragEnd={endDrag}
      windowSize={isDragging ? DRAG_WINDOW_SIZE : LIST_WINDOW_SIZE}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.list}
      style={styles.list}
      contentContainerStyle={styles.listContent}
      {...listProps}
    />
  );
}
