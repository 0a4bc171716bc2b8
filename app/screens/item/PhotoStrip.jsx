import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Banner from "../../components/Banner";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import Touchable from "../../components/Touchable";
import styles from "./PhotoStrip.styles";

const CELL_INDEXES = [0, 1, 2, 3];

/** The first photos of an item. With more than fit, the last cell counts the rest. */
export default function PhotoStrip({ photos, onOpenPhoto, onOpenGallery }) {
  const { t } = useTranslation();
  if (photos.length === 0) return <Banner icon="images-outline" message={t("item.noPhotos")} />;

  function renderCell(index) {
    const photo = photos[index];
    if (!photo) return <View key={index} style={styles.cell} />;
    const isOverflow = index === CELL_INDEXES.at(-1) && photos.length > CELL_INDEXES.length;
    return (
      <Touchable
        key={photo.id}
        accessibilityLabel={isOverflow ? t("item.allPhotos", { total: photos.length }) : photo.name}
        onPress={() => (isOverflow ? onOpenGallery() : onOpenPhoto(photo))}
        style={styles.cell}
      >
        <PhotoThumbnail photo={photo} style={styles.thumbnail}>
          {isOverflow && (
            <View style={styles.overflow}>
              <AppText variant="rowTitle" isTabular>{`+${photos.length - index}`}</AppText>
            </View>
          )}
        </PhotoThumbnail>
      </Touchable>
    );
  }

  return <View style={styles.strip}>{CELL_INDEXES.map(renderCell)}</View>;
}
