import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import DefectClassBadge from "../../components/DefectClassBadge";
import Icon from "../../components/Icon";
import PhotoThumbnail from "../../components/PhotoThumbnail";
import ProgressBar from "../../components/ProgressBar";
import Touchable from "../../components/Touchable";
import { DEFECT_CLASSES } from "../../domain/aql";
import { formatMediaCounts } from "../../i18n/formatMediaCounts";
import { colors } from "../../theme";
import { joinDetails } from "../../utils/text";
import styles from "./ItemRow.styles";

/** `item` is an entry of listItemSummaries. */
export default function ItemRow({ item, onPress, onLongPress }) {
  const { t } = useTranslation();
  const { takenCount, requiredCount } = item.shotList;
  const isComplete = takenCount === requiredCount;
  const shotsLabel = isComplete
    ? t("reports.item.allShots", { count: requiredCount })
    : t("reports.item.someShots", { takenCount, requiredCount });
  const worstClass = DEFECT_CLASSES.find((defectClass) => item.defectCounts?.[defectClass] > 0);

  return (
    <Touchable onPress={onPress} onLongPress={onLongPress} style={styles.row}>
      <View aria-hidden>
        {item.coverPhoto ? (
          <PhotoThumbnail photo={item.coverPhoto} style={styles.cover} />
        ) : (
          <View style={styles.cover}>
            <Icon name="cube-outline" color={colors.textMuted} />
          </View>
        )}
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <AppText variant="rowLabel" numberOfLines={2} style={styles.name}>
            {item.name}
          </AppText>
          {worstClass && (
            <DefectClassBadge defectClass={worstClass} count={item.defectCounts[worstClass]} />
          )}
        </View>
        <AppText variant="secondary" isMuted>
          {joinDetails(formatMediaCounts(t, item), requiredCount > 0 && shotsLabel)}
        </AppText>
        {requiredCount > 0 && (
          <View aria-hidden style={styles.progress}>
            <ProgressBar
              progress={takenCount / requiredCount}
              color={isComplete ? colors.success : colors.accent}
            />
          </View>
        )}
      </View>
    </Touchable>
  );
}
