import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import Chip from "../../components/Chip";
import { filterPhotos, PHOTO_FILTERS } from "../../domain/photoFilters";
import useFormatters from "../../hooks/useFormatters";
import styles from "./FilterChips.styles";

export default function FilterChips({ photos, selectedFilter, onSelect }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {PHOTO_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={`${t(`gallery.filters.${filter}`)} ${formatNumber(filterPhotos(photos, filter).length)}`}
          isSelected={filter === selectedFilter}
          onPress={() => onSelect(filter)}
        />
      ))}
    </ScrollView>
  );
}
