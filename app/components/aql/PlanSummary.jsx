import { useTranslation } from "react-i18next";
import { View } from "react-native";
import useFormatters from "../../hooks/useFormatters";
import { colors } from "../../theme";
import AppText from "../AppText";
import Card from "../Card";
import styles from "./PlanSummary.styles";

/** The code letter and its sample size, or dashes while `evaluation` is null. */
export default function PlanSummary({ evaluation }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const figures = [
    { label: t("aql.codeLetter"), value: evaluation?.codeLetter },
    { label: t("aql.sampleSize"), value: evaluation && formatNumber(evaluation.sampleSize) },
  ];
  return (
    <Card>
      <View style={styles.figures}>
        {figures.map(({ label, value }, index) => (
          <View
            key={label}
            accessible
            accessibilityLabel={value ? `${label}: ${value}` : label}
            style={[styles.figure, index > 0 && styles.divided]}
          >
            <AppText variant="caption" isMuted>
              {label}
            </AppText>
            <AppText variant="title" color={value ? colors.accent : colors.textMuted} isTabular>
              {value ?? "–"}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}
