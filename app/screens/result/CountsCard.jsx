import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import { DEFECT_CLASS_TONES } from "../../components/DefectClassBadge";
import ListRow from "../../components/ListRow";
import { DEFECT_CLASSES } from "../../domain/aql";
import useFormatters from "../../hooks/useFormatters";
import { colors, tones } from "../../theme";
import styles from "./CountsCard.styles";

/** The defects found per class against the plan's limits, and the ways to both. */
export default function CountsCard({ findings, onOpenDefects, onOpenSampling }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { aql, counts, totalCounts } = findings;

  function renderClass(defectClass, index) {
    const plan = aql?.classes[index];
    const count = plan ? counts[defectClass] : totalCounts[defectClass];
    const uncountedTotal = totalCounts[defectClass] - count;
    return (
      <View key={defectClass} accessible style={[styles.figure, index > 0 && styles.divided]}>
        <AppText variant="badge" color={tones[DEFECT_CLASS_TONES[defectClass]].color} isCentered>
          {t(`defects.class.${defectClass}`)}
        </AppText>
        <AppText
          variant="title"
          color={plan?.verdict === "fail" ? colors.danger : colors.text}
          isTabular
        >
          {formatNumber(count)}
        </AppText>
        {plan && (
          <AppText variant="caption" isMuted isCentered isTabular>
            {t("aql.limits", plan)}
          </AppText>
        )}
        {uncountedTotal > 0 && (
          <AppText variant="caption" isMuted isCentered>
            {t("result.outsideAql", { total: uncountedTotal })}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <Card>
      <View style={styles.figures}>{DEFECT_CLASSES.map(renderClass)}</View>
      <ListRow icon="flag-outline" title={t("aql.viewDefects")} onPress={onOpenDefects} />
      <ListRow
        icon="calculator-outline"
        title={t("result.sampling")}
        subtitle={aql ? t("result.samplingSummary", aql) : t("result.noSampling")}
        onPress={onOpenSampling}
      />
    </Card>
  );
}
