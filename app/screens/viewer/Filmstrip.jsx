import { useEffect, useRef, useState } from "react";
import { FlatList, useWindowDimensions } from "react-native";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import Touchable from "../../components/Touchable";
import styles, { CELL_WIDTH } from "./Filmstrip.styles";

function getItemLayout(_, index) {
  return { length: CELL_WIDTH, offset: CELL_WIDTH * index, index };
}

/** A row of thumbnails that keeps `photos[index]` in view. */
export default function Filmstrip({ photos, index, onIndexChange }) {
  const listRef = useRef(null);
  const { width } = useWindowDimensions();
  const visibleCount = Math.ceil(width / CELL_WIDTH);
  const [initialIndex] = useState(() =>
    Math.max(0, Math.min(index - Math.floor(visibleCount / 2), photos.length - visibleCount)),
  );

  useEffect(() => {
    const offset = Math.max(0, (index + 0.5) * CELL_WIDTH - width / 2);
    listRef.current.scrollToOffset({ offset });
  }, [index, width]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={photos}
      extraData={index}
      keyExtractor={(photo) => photo.id}
      getItemLayout={getItemLayout}
      initialScrollIndex={Math.min(initialIndex, photos.length - 1)}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: photo, index: photoIndex }) => (
        <Touchable
          accessibilityLabel={photo.name}
          aria-selected={photoIndex === index}
          onPress={() => onIndexChange(photoIndex)}
          style={[styles.cell, photoIndex === index && styles.currentCell]}
        >
          <PhotoThumbnail photo={photo} style={styles.thumbnail} />
        </Touchable>
      )}
    />
  );
}
