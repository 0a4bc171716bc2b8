import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import IconButton from "../../components/IconButton";
import useFormatters from "../../hooks/useFormatters";
import { colors } from "../../theme";
import styles from "./ItemHeader.styles";

/** An item's name and photo count. `onReorder` and `onAdd` are absent where they do not apply. */
export default function ItemHeader({ item, photos, selection, onReorder, onAdd }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const selectionKey = photos.every(selection.isSelected) ? "deselect" : "select";

  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText
          variant="rowTitle"
          accessibilityRole="header"
          numberOfLines={2}
          style={styles.name}
        >
          {item.name}
        </AppText>
        <AppText variant="secondary" isMuted isTabular>
          {formatNumber(photos.length)}
        </AppText>
      </View>
      {selection.isActive && photos.length > 0 && (
        <Button
          variant="link"
          label={t(`gallery.${selectionKey}`)}
          accessibilityLabel={t(`gallery.${selectionKey}Item`, { item: item.name })}
          onPress={() => selection.toggle(photos)}
        />
      )}
      {onReorder && photos.length > 1 && (
        <Button
          variant="link"
          label={t("gallery.reorder.start")}
          accessibilityLabel={t("gallery.reorder.startItem", { item: item.name })}
          onPress={() => onReorder(item)}
        />
      )}
      {onAdd && (
        <IconButton
          icon="add"
          label={t("gallery.add.toItem", { item: item.name })}
          color={colors.accent}
          isPlain
          onPress={() => onAdd(item)}
        />
      )}
    </View>
  );
}
