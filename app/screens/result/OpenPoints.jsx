import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
import Card from "../../components/Card";
import Icon from "../../components/Icon";
import ListRow from "../../components/ListRow";
import Section from "../../components/Section";
import {
  formatDeviation,
  formatMeasurementValue,
  formatSpecification,
} from "../../domain/measurements";
import { colors } from "../../theme";
import { joinDetails } from "../../utils/text";

/** The out-of-tolerance values and missing shots. Each row opens its item. */
export default function OpenPoints({ outOfTolerance, missingShots, onOpenItem }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const checkIcon = <Icon name="checkmark-circle" color={colors.success} />;

  function renderSample({ itemName, series, sample }) {
    const specification = formatSpecification(series, language);
    const value = formatMeasurementValue(sample.value, language, series.unit);
    return (
      <ListRow
        key={sample.id}
        left={<Icon name="alert-circle" color={colors.danger} />}
        title={joinDetails(series.label, itemName)}
        subtitle={t("item.measurements.specification", { specification })}
        onPress={() => onOpenItem(series.itemId)}
      >
        <AppText variant="control" color={colors.danger} isTabular>
          {`${value} (${formatDeviation(sample.deviation, language)})`}
        </AppText>
      </ListRow>
    );
  }

  return (
    <>
      <Section title={t("result.outOfTolerance")}>
        <Card>
          {outOfTolerance.map(renderSample)}
          {outOfTolerance.length === 0 && (
            <ListRow left={checkIcon} title={t("result.noOutOfTolerance")} />
          )}
        </Card>
      </Section>
      <Section title={t("result.missingShots")}>
        <Card>
          {missingShots.map(({ item, descriptions }) => (
            <ListRow
              key={item.id}
              left={<Icon name="camera-outline" color={colors.accent} />}
              title={item.name}
              subtitle={joinDetails(...descriptions)}
              onPress={() => onOpenItem(item.id)}
            />
          ))}
          {missingShots.length === 0 && (
            <ListRow left={checkIcon} title={t("result.noMissingShots")} />
          )}
        </Card>
      </Section>
    </>
  );
}
