import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import DefectClassBadge, { DEFECT_CLASS_TONES } from "../../components/DefectClassBadge";
import Icon from "../../components/Icon";
import IconButton from "../../components/IconButton";
import Touchable from "../../components/Touchable";
import { DEFECT_CLASSES } from "../../domain/aql";
import { colors, tones } from "../../theme";
import styles from "./DefectPanel.styles";

/** The class choice before a defect's first photo, and its quantity afterwards. */
export default function DefectPanel({ defectMode, disabled }) {
  const { t } = useTranslation();
  const { draft, record, tallyCount, isAttachingToTally } = defectMode;

  if (record) {
    return (
      <View style={[styles.panel, styles.row]}>
        <View style={styles.summary}>
          <DefectClassBadge defectClass={record.defectClass} />
          <AppText variant="rowTitle" accessibilityLiveRegion="polite" isTabular>
            {t("capture.defect.quantity", { count: record.quantity })}
          </AppText>
        </View>
        <IconButton
          icon="remove"
          label={t("capture.defect.removePiece")}
          disabled={record.quantity <= 1}
          onPress={() => defectMode.changeQuantity(-1)}
        />
        <Button
          variant="secondary"
          isCompact
          label={t("capture.defect.addPiece")}
          onPress={() => defectMode.changeQuantity(1)}
        />
      </View>
    );
  }

  return (
    <View style={styles.panel}>
      {tallyCount > 0 && (
        <Touchable
          accessibilityRole="checkbox"
          aria-checked={isAttachingToTally}
          onPress={() => defectMode.setIsAttachingToTally(!isAttachingToTally)}
          style={[styles.row, styles.tallyOffer]}
        >
          <Icon name={isAttachingToTally ? "checkbox" : "square-outline"} color={colors.accent} />
          <AppText variant="secondary" style={styles.tallyText}>
            {t("capture.defect.attachToTally", { count: tallyCount })}
          </AppText>
        </Touchable>
      )}
      <View
        accessibilityRole="radiogroup"
        accessibilityLabel={t("capture.defect.classLabel")}
        style={styles.row}
      >
        {DEFECT_CLASSES.map((defectClass) => {
          const { color, surface } = tones[DEFECT_CLASS_TONES[defectClass]];
          const isSelected = defectClass === draft.defectClass;
          return (
            <Touchable
              key={defectClass}
              accessibilityRole="radio"
              aria-checked={isSelected}
              disabled={disabled}
              onPress={() => defectMode.selectClass(defectClass)}
              style={[styles.classButton, { backgroundColor: isSelected ? color : surface }]}
            >
              <AppText variant="control" color={isSelected ? colors.onAccent : color} isCentered>
                {t(`defects.class.${defectClass}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
