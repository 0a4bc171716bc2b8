import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { listDefectPhotos } from "../../database/defects";
import { photos } from "../../database/schema/reportTables";
import useLiveQuery from "../../hooks/useLiveQuery";
import { colors } from "../../theme";
import { joinDetails } from "../../utils/text";
import Badge from "../Badge";
import AppText from "../AppText";
import DefectClassBadge from "../DefectClassBadge";
import Icon from "../Icon";
import ListRow from "../ListRow";
import PhotoThumbnail from "../PhotoThumbnail";
import styles from "./DefectRow.styles";

/** A row of `listDefects`, with its first photo. Other props go to the ListRow. */
export default function DefectRow({ defect, ...rowProps }) {
  const { t } = useTranslation();
  const [firstPhoto] = useLiveQuery(listDefectPhotos, [defect.id], [photos]);
  const photoCount = firstPhoto
    ? t("common.photoCount", { count: defect.photoCount })
    : t("defects.noPhoto");

  const thumbnail = firstPhoto ? (
    <PhotoThumbnail photo={firstPhoto} style={styles.thumbnail} />
  ) : (
    <View style={[styles.thumbnail, styles.placeholder]}>
      <Icon name="flag-outline" color={colors.textMuted} />
    </View>
  );

  return (
    <ListRow
      left={thumbnail}
      title={defect.description || t("defects.untitled")}
      subtitle={defect.isTally ? t("defects.tally") : joinDetails(photoCount, defect.itemName)}
      subtitleLines={1}
      {...rowProps}
    >
      <View style={styles.details}>
        <DefectClassBadge defectClass={defect.defectClass} />
        <AppText variant="control" isTabular>
          {t("defects.pieceCount", { count: defect.quantity })}
        </AppText>
        {!defect.countsTowardAql && <Badge label={t("defects.outsideAql")} />}
      </View>
    </ListRow>
  );
}
