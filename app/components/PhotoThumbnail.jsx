import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import useRenditionUri from "../hooks/useRenditionUri";
import { colors } from "../theme";
import Icon from "./Icon";
import styles from "./PhotoThumbnail.styles";

/**
 * The thumbnail of a photo or photo attachment, sized by `style`, with `children` on top. A video
 * shows its first frame. A file that is not on this phone shows an icon.
 */
export default function PhotoThumbnail({ photo, contentFit = "cover", style, children }) {
  const { uri, isMissing } = useRenditionUri(photo, "thumbnail");
  const placeholderIcon = photo.kind === "video" ? "videocam-outline" : "image-outline";
  return (
    <View style={[styles.frame, style]}>
      {uri ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          contentFit={contentFit}
          cachePolicy="memory"
          accessibilityLabel={photo.name}
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {isMissing && <Icon name={placeholderIcon} size={26} color={colors.textMuted} />}
      {children}
    </View>
  );
}
