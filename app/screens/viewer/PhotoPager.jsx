import { useEffect, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { durations } from "../../theme";
import { clamp } from "../../utils/clamp";
import styles from "./PhotoPager.styles";
import { getSwipeTargetIndex } from "./viewerGeometry";
import ViewerPage from "./ViewerPage";

const TIMING = { duration: durations.transitionMs };
const SWIPE_START_DISTANCE = 12;
/** How far, in pages, the first and the last page can be dragged outward. */
const OVERSCROLL_PAGES = 0.12;
/** The strip at the bottom of a video in which a drag belongs to the seek bar. */
const VIDEO_CONTROLS_HEIGHT = 110;

/** Shows `photos[index]` and swipes to its neighbors. Only those three pages are mounted. */
export default function PhotoPager({ photos, index, onIndexChange, style }) {
  const [pageSize, setPageSize] = useState(null);
  const [zoomedPhotoId, setZoomedPhotoId] = useState(null);
  const scrollIndex = useSharedValue(index);
  const currentPhoto = photos[index];
  const pageCount = photos.length;
  const pageWidth = pageSize?.width ?? 1;

  if (zoomedPhotoId !== null && zoomedPhotoId !== currentPhoto.id) setZoomedPhotoId(null);

  useEffect(() => {
    const isSwipeEnding = Math.abs(scrollIndex.get() - index) < 1;
    scrollIndex.set(isSwipeEnding ? withTiming(index, TIMING) : index);
  }, [index, scrollIndex]);

  const swipe = Gesture.Pan()
    .enabled(zoomedPhotoId === null)
    .maxPointers(1)
    .activeOffsetX([-SWIPE_START_DISTANCE, SWIPE_START_DISTANCE])
    .hitSlop({ bottom: currentPhoto.kind === "video" ? -VIDEO_CONTROLS_HEIGHT : 0 })
    .onUpdate(({ translationX }) => {
      const draggedIndex = index - translationX / pageWidth;
      scrollIndex.set(clamp(draggedIndex, -OVERSCROLL_PAGES, pageCount - 1 + OVERSCROLL_PAGES));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const targetIndex = isCompleted
        ? getSwipeTargetIndex({ index, pageCount, pageWidth, translationX, velocityX })
        : index;
      scrollIndex.set(withTiming(targetIndex, TIMING));
      if (targetIndex !== index) scheduleOnRN(onIndexChange, targetIndex);
    });

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another can report an empty layout.
    if (layout.width > 0) setPageSize({ width: layout.width, height: layout.height });
  }

  const mountedIndexes = [index - 1, index, index + 1].filter((pageIndex) => photos[pageIndex]);
  return (
    <GestureDetector gesture={swipe}>
      <View
        testID="viewer-pager"
        collapsable={false}
        onLayout={handleLayout}
        style={[styles.pager, style]}
      >
        {pageSize &&
          mountedIndexes.map((pageIndex) => {
            const photo = photos[pageIndex];
            return (
              <ViewerPage
                key={photo.id}
                photo={photo}
                index={pageIndex}
                scrollIndex={scrollIndex}
                pageSize={pageSize}
                isCurrent={pageIndex === index}
                isZoomed={photo.id === zoomedPhotoId}
                onZoomChange={(isZoomed) => setZoomedPhotoId(isZoomed ? photo.id : null)}
              />
            );
          })}
      </View>
    </GestureDetector>
  );
}
