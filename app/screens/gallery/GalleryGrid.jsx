import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import AppText from "../../components/AppText";
import styles from "./GalleryGrid.styles";
import { createGalleryRows, getGridLayout } from "./galleryRows";
import ItemHeader from "./ItemHeader";
import PhotoRow from "./PhotoRow";

/** Every item's grid in one virtualized list, which opens at the item `initialItemId`. */
export default function GalleryGrid({
  items,
  photos,
  includesEmptyItems,
  initialItemId,
  group,
  selection,
  onOpen,
  onReorder,
  onAdd,
}) {
  const { t } = useTranslation();
  const { columnCount, tileWidth } = getGridLayout(useWindowDimensions().width);
  const rows = useMemo(
    () => createGalleryRows({ items, photos, columnCount, includesEmptyItems }),
    [items, photos, columnCount, includesEmptyItems],
  );
  const initialIndex = rows.findIndex((row) => row.key === initialItemId);

  function renderRow({ item: row }) {
    if (row.type === "header") {
      return (
        <ItemHeader
          item={row.item}
          photos={row.photos}
          selection={selection}
          onReorder={onReorder}
          onAdd={onAdd}
        />
      );
    }
    if (row.type === "empty") {
      return (
        <AppText variant="secondary" isMuted style={styles.emptyItem}>
          {t("gallery.emptyItem")}
        </AppText>
      );
    }
    return (
      <PhotoRow
        photos={row.photos}
        tileWidth={tileWidth}
        group={group}
        selection={selection}
        onOpen={onOpen}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      contentContainerStyle={styles.content}
    />
  );
}
