import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Button from "../../components/Button";
import Card from "../../components/Card";
import IconTile from "../../components/IconTile";
import ListRow from "../../components/ListRow";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import AppText from "../../components/AppText";
import { getRemainingDays } from "../../domain/retention";
import { colors } from "../../theme";
import { joinDetails } from "../../utils/text";
import styles from "./DeletedEntryRow.styles";

const ICONS = { report: "file-tray-full-outline", item: "cube-outline" };
const EXPIRY_WARNING_DAYS = 3;

export default function DeletedEntryRow({ entry, now, onRestore }) {
  const { t } = useTranslation();
  const { entity, name, reportTitle, photoCount } = entry;
  const remainingDays = getRemainingDays(entry.deletedAt, now);
  const isPhoto = entity === "photo";

  return (
    <Card style={styles.card}>
      <ListRow
        title={name}
        subtitle={joinDetails(
          !isPhoto && t(`trash.kinds.${entity}`),
          !isPhoto && t("common.photoCount", { count: photoCount }),
          entity !== "report" && reportTitle,
        )}
        subtitleLines={2}
        left={
          isPhoto ? (
            <PhotoThumbnail photo={entry} style={styles.thumbnail} />
          ) : (
            <View style={styles.icon}>
              <IconTile icon={ICONS[entity]} />
            </View>
          )
        }
        right={
          <Button
            variant="link"
            label={t("common.restore")}
            accessibilityLabel={t("trash.restoreName", { name })}
            onPress={() => onRestore(entry)}
          />
        }
      >
        <AppText
          variant="secondary"
          color={remainingDays <= EXPIRY_WARNING_DAYS ? colors.danger : colors.textMuted}
        >
          {t("trash.daysLeft", { count: remainingDays })}
        </AppText>
      </ListRow>
    </Card>
  );
}
