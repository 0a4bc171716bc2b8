import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Icon from "../../components/Icon";
import { getNextPhotoName } from "../../database/photos";
import { items, photos } from "../../database/schema/reportTables";
import { getPhotoFileName } from "../../domain/photoNaming";
import useLiveQuery from "../../hooks/useLiveQuery";
import { colors } from "../../theme";
import styles from "./NextFileName.styles";

const FILE_NAME_PARTS = /^(.*_)([\d-]+)(\.\w+)$/s;

function findNextName(database, itemId, description) {
  return itemId && description ? getNextPhotoName(database, { itemId, description }).name : null;
}

/** The name that the next shot will get, or the `hint` of what must be chosen first. */
export default function NextFileName({ itemId, description, hint, isVideo, hasGpsStamp }) {
  const { t } = useTranslation();
  const name = useLiveQuery(findNextName, [itemId, description], [photos, items]);
  const fileName = hint ? null : getPhotoFileName({ name, kind: isVideo ? "video" : "photo" });
  const [, stem, counter, extension] = FILE_NAME_PARTS.exec(fileName) ?? [];

  return (
    <View
      accessible
      accessibilityRole="text"
      accessibilityLabel={hint ?? t("capture.nextFileName", { fileName })}
      style={styles.pill}
    >
      {hasGpsStamp && <Icon name="location" size={13} color={colors.success} />}
      <View style={styles.name}>
        <AppText
          variant="secondary"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={[styles.text, styles.stem]}
        >
          {hint ?? stem}
        </AppText>
        <AppText variant="secondary" style={styles.text}>
          <AppText variant="secondary" color={colors.accent} isTabular style={styles.text}>
            {counter}
          </AppText>
          {extension}
        </AppText>
      </View>
    </View>
  );
}
