import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Touchable from "../../components/Touchable";
import { getAuthorEmail } from "../../domain/photoAuthor";
import styles from "./PhotoRow.styles";
import PhotoTile from "./PhotoTile";

/** One row of the grid. A press opens a photo, or toggles it while `selection` is active. */
export default function PhotoRow({ photos, tileWidth, group, selection, onOpen }) {
  const { t } = useTranslation();

  function getLabel(photo, authorEmail) {
    const kind = photo.kind === "video" && t("gallery.video");
    const defectClass = photo.defectClass && t(`defects.class.${photo.defectClass}`);
    return [photo.name, kind, defectClass, authorEmail].filter(Boolean).join(", ");
  }

  // Keys are column indexes, so that a recycled row reuses its mounted cells.
  return (
    <View style={styles.row}>
      {photos.map((photo, columnIndex) => {
        const authorEmail = getAuthorEmail(group, photo.authorId);
        const isSelected = selection.isActive ? selection.isSelected(photo) : undefined;
        return (
          <Touchable
            key={columnIndex}
            testID="gallery-photo"
            accessibilityRole={selection.isActive ? "checkbox" : "button"}
            accessibilityLabel={getLabel(photo, authorEmail)}
            aria-checked={isSelected}
            onPress={() => (selection.isActive ? selection.toggle([photo]) : onOpen(photo))}
            onLongPress={() => selection.toggle([photo])}
            style={{ width: tileWidth }}
          >
            <PhotoTile photo={photo} authorEmail={authorEmail} isSelected={isSelected} />
          </Touchable>
        );
      })}
    </View>
  );
}
