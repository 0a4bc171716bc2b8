import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import LoadingView from "../../components/LoadingView";
import useRenditionUri from "../../hooks/useRenditionUri";
import { spacing } from "../../theme";
import MissingFileNotice from "./MissingFileNotice";
import useZoomGesture from "./useZoomGesture";
import { getFittedSize } from "./viewerGeometry";
import styles from "./ZoomablePhoto.styles";

/** Shows the 1280 px copy, and decodes the file at `fullSizeUri` only while zoomed in. */
export default function ZoomablePhoto({ photo, fullSizeUri, pageSize, isZoomed, onZoomChange }) {
  const { uri, isMissing } = useRenditionUri(photo, "medium");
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
          {isZoomed && (
            <Image
              source={{ uri: fullSizeUri }}
              contentFit="contain"
              cachePolicy="none"
              allowDownscaling={false}
              draggable={false}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
