import { useTranslation } from "react-i18next";
import AppText from "../../components/AppText";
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
import CollapsedCard from "./CollapsedCard";

function preventLineBreaks(text) {
  return text.replace(/ /g, "\u00a0");
}

function groupBySeries(outOfTolerance) {
  const groups = new Map();
  for (const { itemName, series, sample } of outOfTolerance) {
    if (!groups.has(series.seriesId))
      groups.set(series.seriesId, { itemName, series, samples: [] });
    groups.get(series.seriesId).samples.push(sample);
  }
  return [...groups.values()];
}

/** The out-of-tolerance values per measurement, and missing shots. Each row opens its item. */
export default function OpenPoints({ outOfTolerance, missingShots, onOpenItem }) {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const checkIcon = <Icon name="checkmark-circle" color={colors.success} />;

  function renderSeries({ itemName, series, samples }) {
    const specification = formatSpecification(series, language);
    const valueTexts = samples.map(
      ({ value, deviation }) =>
        `${formatMeasurementValue(value, language, series.unit)} (${formatDeviation(deviation, language)})`,
    );
    return (
      <ListRow
        key={series.seriesId}
        left={<Icon name="alert-circle" color={colors.danger} />}
        title={joinDetails(series.label, itemName)}
        subtitle={t("item.measurements.specification", { specification })}
        onPress={() => onOpenItem(series.itemId)}
      >
        <AppText variant="control" color={colors.danger} isTabular>
          {joinDetails(...valueTexts.map(preventLineBreaks))}
        </AppText>
      </ListRow>
    );
  }

  function renderMissingShots({ item, descriptions }) {
    return (
      <ListRow
        key={item.id}
        left={<Icon name="camera-outline" color={colors.accent} />}
        title={item.name}
        subtitle={joinDetails(...descriptions)}
        onPress={() => onOpenItem(item.id)}
      />
    );
  }

  return (
    <>
      <Section title={t("result.outOfTolerance")}>
        <CollapsedCard
          rows={groupBySeries(outOfTolerance)}
          renderRow={renderSeries}
          emptyRow={<ListRow left={checkIcon} title={t("result.noOutOfTolerance")} />}
        />
      </Section>
      <Section title={t("result.missingShots")}>
        <CollapsedCard
          rows={missingShots}
          renderRow={renderMissingShots}
          emptyRow={<ListRow left={checkIcon} title={t("result.noMissingShots")} />}
        />
      </Section>
    </>
  );
}
