import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Sheet from "../../components/Sheet";
import { getDefect } from "../../database/defects";
import { getItem } from "../../database/items";
import { getPhotoFileName } from "../../domain/photoNaming";
import useAccountContext from "../../hooks/useAccountContext";
import useFormatters from "../../hooks/useFormatters";
import { formatDuration } from "../../i18n/createFormatters";
import { joinDetails } from "../../utils/text";
import styles from "./DetailsSheet.styles";
import { getTakenDate } from "./getTakenDate";

const COORDINATE_DECIMAL_PLACES = 5;

function formatCoordinates({ latitude, longitude }) {
  return [latitude, longitude]
    .map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_PLACES))
    .join(", ");
}

/** Lists what is stored about `photo`, a complete row with its `defectClass`. */
export default function DetailsSheet({ photo, authorEmail, onClose }) {
  const { t } = useTranslation();
  const { database } = useAccountContext();
  const { formatDateTime, formatByteSize } = useFormatters();
  const takenDate = getTakenDate(photo);
  const hasCoordinates = photo.latitude !== null && photo.longitude !== null;
  const [width, height] = photo.editId
    ? [photo.editedWidth, photo.editedHeight]
    : [photo.width, photo.height];

  const values = {
    fileName: getPhotoFileName(photo),
    item: getItem(database, photo.itemId).name,
    description: photo.description,
    defect:
      photo.defectClass &&
      joinDetails(
        t(`defects.class.${photo.defectClass}`),
        getDefect(database, photo.defectId).description,
      ),
    takenAt: takenDate ? formatDateTime(takenDate) : t("viewer.notRecorded"),
    author: authorEmail,
    location: hasCoordinates ? formatCoordinates(photo) : t("viewer.notRecorded"),
    duration: photo.durationMs && formatDuration(photo.durationMs),
    size: joinDetails(
      width && `${width} × ${height}`,
      !photo.editId && photo.byteSize && formatByteSize(photo.byteSize),
    ),
  };

  return (
    <Sheet visible title={t("viewer.details")} onClose={onClose}>
      <Card>
        {Object.entries(values)
          .filter(([, value]) => value)
          .map(([field, value]) => (
            <View key={field} accessible style={styles.row}>
              <AppText isMuted style={styles.label}>
                {t(`viewer.fields.${field}`)}
              </AppText>
              <AppText selectable style={styles.value}>
                {value}
              </AppText>
            </View>
          ))}
      </Card>
      {hasCoordinates && (
        <AppText variant="secondary" isMuted style={styles.hint}>
          {t("viewer.locationHint")}
        </AppText>
      )}
    </Sheet>
  );
}
