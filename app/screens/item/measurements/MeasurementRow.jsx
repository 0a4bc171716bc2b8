import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../components/AppText";
import Icon from "../../../components/Icon";
import ListRow from "../../../components/ListRow";
import {
  formatDeviation,
  formatMeasurementValue,
  formatSpecification,
} from "../../../domain/measurements";
import { colors } from "../../../theme";
import styles from "./MeasurementRow.styles";
import { getToleranceAppearance } from "./toleranceAppearance";

const SAMPLE_SEPARATOR = "\u2003";

/** One series: its specification, and its value or, for several samples, each of their values. */
export default function MeasurementRow({ series, onPress }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { samples, unit } = series;
  const specification = formatSpecification(series, language);
  const measuredSamples = samples.filter((sample) => sample.value !== null);
  const outSamples = samples.filter((sample) => sample.isWithinTolerance === false);
  const isComplete = measuredSamples.length === samples.length;
  const hasFailure = outSamples.length > 0;
  // A series passes only once every sample is measured, and fails with its first failure.
  const decidingSample = outSamples[0] ?? (isComplete ? samples[0] : null);
  const appearance = decidingSample && getToleranceAppearance(decidingSample.isWithinTolerance);

  function formatSample({ value, deviation, isWithinTolerance }, sampleUnit) {
    const text = formatMeasurementValue(value, language, sampleUnit);
    return isWithinTolerance === false
      ? `${text}\u00a0(${formatDeviation(deviation, language)})`
      : text;
  }

  /** Only a failure gets an element of its own, which keeps a long series one text layout. */
  function renderSample(sample, index) {
    const text =
      formatSample(sample) + (index < measuredSamples.length - 1 ? SAMPLE_SEPARATOR : "");
    if (sample.isWithinTolerance !== false) return text;
    return (
      <AppText key={sample.id} variant="secondary" color={colors.danger} isTabular>
        {text}
      </AppText>
    );
  }

  function getSummary() {
    if (measuredSamples.length === 0) {
      const key = onPress ? "item.measurements.enterValue" : "item.measurements.notMeasured";
      return {
        text: t(key),
        variant: "secondary",
        color: onPress ? colors.accent : colors.textMuted,
      };
    }
    const text =
      samples.length === 1
        ? formatSample(samples[0], unit)
        : t(hasFailure ? "item.measurements.outCount" : "item.measurements.progress", {
            outCount: outSamples.length,
            measuredCount: measuredSamples.length,
            sampleCount: samples.length,
          });
    return { text, variant: "rowTitle", color: hasFailure ? colors.danger : colors.text };
  }

  const summary = getSummary();
  return (
    <ListRow
      title={series.label}
      subtitle={specification ? t("item.measurements.specification", { specification }) : unit}
      accessibilityHint={appearance ? t(appearance.labelKey) : undefined}
      onPress={onPress}
      right={
        <View style={styles.summary}>
          <AppText variant={summary.variant} color={summary.color} isTabular style={styles.value}>
            {summary.text}
          </AppText>
          {appearance && <Icon name={appearance.icon} size={20} color={appearance.color} />}
        </View>
      }
    >
      {samples.length > 1 && measuredSamples.length > 0 && (
        <AppText variant="secondary" isTabular style={styles.samples}>
          {measuredSamples.map(renderSample)}
        </AppText>
      )}
    </ListRow>
  );
}
