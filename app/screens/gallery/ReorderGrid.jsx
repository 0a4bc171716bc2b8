import * as Haptics from "expo-haptics";
import { useCallback } from "react";
import { useWindowDimensions } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable from "react-native-sortables";
import { spacing } from "../../theme";
import { getGridLayout, GRID_GAP } from "./galleryRows";
import PhotoTile from "./PhotoTile";
import styles from "./ReorderGrid.styles";

/** A draggable grid. It mounts every cell, so ReorderView uses it only for smaller items. */
export default function ReorderGrid({ photos, onMove, onPressPhoto }) {
  const scrollRef = useAnimatedRef();
  const { columnCount } = getGridLayout(useWindowDimensions().width);

  const renderPhoto = useCallback(
    ({ item: photo }) => (
      <Sortable.Touchable
        testID="reorder-photo"
        accessible
        accessibilityRole="button"
        accessibilityLabel={photo.name}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={() => onPressPhoto(photo)}
        onTap={() => onPressPhoto(photo)}
      >
        <PhotoTile photo={photo} />
      </Sortable.Touchable>
    ),
    [onPressPhoto],
  );

  return (
    <Animated.ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
      <Sortable.Grid
        data={photos}
        renderItem={renderPhoto}
        columns={columnCount}
        columnGap={GRID_GAP}
        rowGap={spacing.md}
        scrollableRef={scrollRef}
        onDragStart={() => Haptics.selectionAsync()}
        onDragEnd={({ key, toIndex }) => onMove(key, toIndex)}
      />
    </Animated.ScrollView>
  );
}
