import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Badge from "../../components/Badge";
import Button from "../../components/Button";
import DefectClassBadge from "../../components/DefectClassBadge";
import PhotoSyncBadge from "../../components/PhotoSyncBadge";
import { formatAuthorName } from "../../domain/photoAuthor";
import styles from "./PhotoStatusRow.styles";

/** The badges of the current photo. `onRevert` is absent where the edit cannot be removed. */
export default function PhotoStatusRow({ photo, authorEmail, isReadOnly, onRevert }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      {isReadOnly && <Badge icon="lock-closed" label={t("viewer.readOnly")} style={styles.badge} />}
      {photo.defectClass ? (
        <View>
          <DefectClassBadge defectClass={photo.defectClass} />
        </View>
      ) : null}
      {authorEmail ? (
        <Badge icon="person" label={formatAuthorName(authorEmail)} style={styles.badge} />
      ) : null}
      <PhotoSyncBadge photo={photo} isInline />
      {photo.editId ? <Badge icon="brush" label={t("viewer.edited")} style={styles.badge} /> : null}
      {photo.editId && onRevert ? (
        <Button variant="link" label={t("viewer.revert")} onPress={onRevert} />
      ) : null}
    </View>
  );
}
