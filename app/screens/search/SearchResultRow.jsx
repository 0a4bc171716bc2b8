import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import ListRow from "../../components/ListRow";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import useFormatters from "../../hooks/useFormatters";
import { createSearchText, joinDetails } from "../../utils/text";
import styles from "./SearchResultRow.styles";

/** Returns the description or label line that explains a match which the name does not show. */
function findMatchingLine(photo, words) {
  const nameText = createSearchText(photo.name);
  const hiddenWords = words.filter((word) => !nameText.includes(word));
  const lines = [
    photo.description,
    ...(photo.ocrText ?? "").split("\n"),
    ...(photo.barcodes ?? []).map((barcode) => barcode.data),
  ];
  return lines.find((line) => hiddenWords.some((word) => createSearchText(line).includes(word)));
}

/** One row of the group "reports", "items" or "photos". It opens exactly that row. */
export default function SearchResultRow({ group, row, words }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();

  if (group === "reports") {
    const po = row.po && t("search.po", { po: row.po });
    return (
      <ListRow
        icon="albums-outline"
        title={row.title}
        subtitle={joinDetails(row.client, po, row.factory, formatDate(row.date))}
        subtitleLines={2}
        onPress={() => navigation.navigate("Report", { reportId: row.id })}
      />
    );
  }

  if (group === "items") {
    return (
      <ListRow
        icon="cube-outline"
        title={row.name}
        subtitle={joinDetails(row.reportTitle, formatDate(row.reportDate))}
        subtitleLines={2}
        onPress={() => navigation.navigate("Item", { itemId: row.id })}
      />
    );
  }

  const matchingLine = findMatchingLine(row, words);
  return (
    <ListRow
      left={<PhotoThumbnail photo={row} style={styles.thumbnail} />}
      title={row.name}
      subtitle={row.reportTitle}
      subtitleLines={1}
      onPress={() => navigation.navigate("Viewer", { reportId: row.reportId, photoId: row.id })}
    >
      {matchingLine ? (
        <AppText variant="secondary" numberOfLines={1} style={styles.match}>
          {`“${matchingLine}”`}
        </AppText>
      ) : null}
    </ListRow>
  );
}
