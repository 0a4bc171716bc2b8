import Animated, { useAnimatedStyle } from "react-native-reanimated";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import useAccountContext from "../../hooks/useAccountContext";
import useServices from "../../hooks/useServices";
import { getCurrentPath } from "../../media/createMediaStorage";
import MissingFileNotice from "./MissingFileNotice";
import VideoPlayer from "./VideoPlayer";
import styles from "./ViewerPage.styles";
import ZoomablePhoto from "./ZoomablePhoto";

/** One page, placed by its distance from `scrollIndex`, a shared fractional page index. */
export default function ViewerPage({
  photo,
  index,
  scrollIndex,
  pageSize,
  isCurrent,
  ...zoomProps
}) {
  const { fileSystem } = useServices();
  const { mediaStorage } = useAccountContext();
  const pageWidth = pageSize.width;
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - scrollIndex.get()) * pageWidth }],
  }));

  function renderContent() {
    if (!mediaStorage.hasCurrentFile(photo)) return <MissingFileNotice photo={photo} />;
    const path = getCurrentPath(photo);
    const uri = fileSystem.getDisplayUri(mediaStorage.getUri(path));
    if (photo.kind === "photo") {
      return (
        <ZoomablePhoto
          key={path}
          photo={photo}
          fullSizeUri={uri}
          pageSize={pageSize}
          {...zoomProps}
        />
      );
    }
    if (isCurrent) return <VideoPlayer uri={uri} name={photo.name} />;
    return <PhotoThumbnail photo={photo} style={styles.poster} />;
  }

  return (
    <Animated.View
      testID={isCurrent ? "viewer-current-page" : undefined}
      aria-hidden={!isCurrent}
      style={[styles.page, pageStyle]}
    >
      {renderContent()}
    </Animated.View>
  );
}
