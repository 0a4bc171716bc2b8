import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import Touchable from "../../components/Touchable";
import useFormatters from "../../hooks/useFormatters";
import { joinDetails, normalizeText } from "../../utils/text";
import styles from "./NoteCard.styles";

/** A note without a title is headed by its first line. */
function getHeadingAndPreview({ title, preview }) {
  if (title.trim()) return [title, preview].map(normalizeText);
  const [firstLine, ...otherLines] = preview.trim().split("\n");
  return [firstLine, otherLines.join(" ")].map(normalizeText);
}

export default function NoteCard({ note, onPress }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [heading, preview] = getHeadingAndPreview(note);
  const photos = note.attachments.filter((attachment) => attachment.kind === "photo");
  const pdfCount = note.attachments.length - photos.length;

  return (
    <Card style={styles.card}>
      <Touchable onPress={onPress} style={styles.content}>
        <View style={styles.texts}>
          <AppText variant="rowTitle" numberOfLines={2}>
            {heading || t("notebook.untitled")}
          </AppText>
          {preview ? (
            <AppText variant="secondary" numberOfLines={2} isMuted>
              {preview}
            </AppText>
          ) : null}
          <AppText variant="caption" isMuted style={styles.details}>
            {joinDetails(
              formatDate(note.updatedAt),
              photos.length > 0 && t("common.photoCount", { count: photos.length }),
              pdfCount > 0 && t("notebook.pdfCount", { count: pdfCount }),
            )}
          </AppText>
        </View>
        {photos.length > 0 && (
          <View aria-hidden>
            <PhotoThumbnail photo={photos[0]} style={styles.thumbnail} />
          </View>
        )}
      </Touchable>
    </Card>
  );
}
