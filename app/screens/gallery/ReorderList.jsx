import * as Haptics from "expo-haptics";
import DraggableFlatList from "react-native-draggable-flatlist";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import Touchable from "../../components/Touchable";
import { colors } from "../../theme";
import styles, { ROW_HEIGHT } from "./ReorderList.styles";

const DRAG_DELAY_MS = 200;
/** Lets a touch scroll the list until a row has been picked up. */
const ACTIVATION_DISTANCE = 12;

function getItemLayout(_, index) {
  return { length: ROW_HEIGHT, offset: ROW_HEIGHT * index, index };
}

/** A draggable list that mounts only the rows near the screen, for an item of any size. */
export default function ReorderList({ photos, onMove, onPressPhoto }) {
  function renderPhoto({ item: photo, drag, isActive }) {
    return (
      <Touchable
        testID="reorder-photo"
        accessibilityLabel={photo.name}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={drag}
        onPress={() => onPressPhoto(photo)}
        style={[styles.row, isActive && styles.activeRow]}
      >
        <PhotoThumbnail photo={photo} style={styles.thumbnail} />
        <AppText numberOfLines={2} style={styles.name}>
          {photo.name}
        </AppText>
        <Icon name="reorder-two" color={colors.textMuted} />
      </Touchable>
    );
  }

  return (
    <DraggableFlatList
      data={photos}
      renderItem={renderPhoto}
      keyExtractor={(photo) => photo.id}
      getItemLayout={getItemLayout}
      windowSize={7}
      activationDistance={ACTIVATION_DISTANCE}
      containerStyle={styles.list}
      onDragBegin={() => Haptics.selectionAsync()}
      onDragEnd={({ data, to }) => onMove(data[to].id, to)}
    />
  );
}
