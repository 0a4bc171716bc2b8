import { Image } from "expo-image";
import { useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import LoadingView from "../../components/LoadingView";
import useRenditionUri from "../../hooks/useRenditionUri";
import { spacing } from "../../theme";
import MissingFileNotice from "./MissingFileNotice";
import useZoomGesture from "./useZoomGesture";
import { getFittedSize } from "./viewerGeometry";
import styles from "./ZoomablePhoto.styles";

// Android crashes when it draws a bitmap over 100 MB, such as a 50 MP photo. With "fill" and
// downscaling allowed, expo-image reduces only such a bitmap there, whereas iOS would reduce every
// image to the size of its view.
const FULL_SIZE_PROPS = { contentFit: "fill", allowDownscaling: Platform.OS === "android" };

/** Shows the 1280 px copy, and decodes the file at `fullSizeUri` only while zoomed in. */
export default function ZoomablePhoto({ photo, fullSizeUri, pageSize, isZoomed, onZoomChange }) {
  const { uri: mediumUri, isMissing } = useRenditionUri(photo, "medium");
  // The copy of an imported or downloaded photo can be queued behind many thumbnails.
  const { uri: thumbnailUri } = useRenditionUri(photo, "thumbnail");
  const uri = mediumUri ?? thumbnailUri;
  const [aspectRatio, setAspectRatio] = useState(null);
  const bounds = { width: pageSize.width - 2 * spacing.sm, height: pageSize.height };
  const imageSize = aspectRatio ? getFittedSize(aspectRatio, bounds) : bounds;
  const { gesture, zoomStyle } = useZoomGesture({ imageSize, pageSize, isZoomed, onZoomChange });

  if (isMissing) return <MissingFileNotice photo={photo} />;
  if (!uri) return <LoadingView />;
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.page}>
        <Animated.View style={[styles.frame, !isZoomed && styles.rounded, imageSize, zoomStyle]}>
          <Image
            source={{ uri }}
            contentFit="contain"
            cachePolicy="memory"
            accessibilityLabel={photo.name}
            draggable={false}
            onLoad={({ source }) => setAspectRatio(source.width / source.height)}
            style={StyleSheet.absoluteFill}
          />
          {isZoomed && aspectRatio !== null && (
            <Image
              {...FULL_SIZE_PROPS}
              source={{ uri: fullSizeUri }}
              cachePolicy="none"
              draggable={false}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
