import {
  formatDeviation,
  formatMeasurementValue,
  formatTolerance,
} from "../../domain/measurements";
import { splitIntoChunks } from "../../utils/splitIntoChunks";
import { createTextCell, EMPTY_CELL } from "./cells";

// A semicolon, because Vietnamese writes decimals with a comma.
const VALUE_SEPARATOR = "; ";
/** A longer series takes several rows, because a row cannot be split between pages. */
const MAX_SAMPLES_PER_ROW = 25;

function createValueCell(value, { unit }, language) {
  if (value === null) return EMPTY_CELL;
  const numberFormat = unit
    ? `General" ${createTextCell(unit).text.replaceAll('"', "″")}"`
    : undefined;
  return createTextCell(formatMeasurementValue(value, language, unit), { value, numberFormat });
}

function createSpecificationCells(series, language) {
  return [
    createTextCell(series.label),
    createValueCell(series.specifiedValue, series, language),
    { text: formatTolerance(series, language) },
  ];
}

function createVerdictCell(samples, { t, language }) {
  const deviations = samples
    .filter(({ isWithinTolerance }) => isWithinTolerance === false)
    .map(({ deviation }) => formatDeviation(deviation, language));
  if (deviations.length > 0) {
    const text = t("document.outOfToleranceBy", { deviation: deviations.join(VALUE_SEPARATOR) });
    return { text, tone: "danger", isBold: true };
  }
  if (samples.every(({ value }) => value === null)) {
    return { text: t("document.notMeasured"), tone: "textMuted" };
  }
  const isJudged = samples.some(({ isWithinTolerance }) => isWithinTolerance);
  return isJudged ? { text: t("document.ok"), tone: "success", isBold: true } : EMPTY_CELL;
}

/** Returns an item's table, with a row per series that lists all its values. */
export function createSeriesTable(seriesList, locale) {
  const { language, cells } = locale;

  function createValuesCell({ samples, unit }) {
    const texts = samples
      .filter(({ value }) => value !== null)
      .map(({ value }) => formatMeasurementValue(value, language));
    return texts.length > 0
      ? createTextCell(`${texts.join(VALUE_SEPARATOR)} ${unit}`.trim())
      : EMPTY_CELL;
  }

  return {
    columnWeights: [26, 15, 16, 24, 19],
    header: cells.createHeader("measurement", "specification", "tolerance", "measured", "result"),
    rows: seriesList.flatMap((series) =>
      splitIntoChunks(series.samples, MAX_SAMPLES_PER_ROW).map((samples) => [
        ...createSpecificationCells(series, language),
        createValuesCell({ ...series, samples }),
        createVerdictCell(samples, locale),
      ]),
    ),
  };
}

export function createOutOfToleranceTable(outOfTolerance, locale) {
  const { language, cells } = locale;
  return {
    columnWeights: [20, 22, 13, 14, 14, 17],
    header: cells.createHeader(
      ...["item", "measurement", "specification", "tolerance", "measured", "result"],
    ),
    rows: outOfTolerance.map(({ itemName, series, sample }) => [
      createTextCell(itemName),
      ...createSpecificationCells(series, language),
      createValueCell(sample.value, series, language),
      createVerdictCell([sample], locale),
    ]),
  };
}

/** Returns a table for Excel, with a row per sample and each number in a cell of its own. */
export function createSampleTable(items, seriesList, locale) {
  const createNumberCell = (value) => createValueCell(value, {}, locale.language);
  const createRows = (item, series) =>
    series.samples.map((sample, index) => [
      createTextCell(item.name),
      createTextCell(series.label),
      createNumberCell(index + 1),
      createTextCell(series.unit),
      ...[series.specifiedValue, series.lowerTolerance, series.upperTolerance].map(
        createNumberCell,
      ),
      ...[sample.value, sample.deviation].map(createNumberCell),
      createVerdictCell([sample], locale),
    ]);
  return {
    columnWeights: [26, 26, 10, 10, 12, 13, 13, 12, 12, 20],
    header: locale.cells.createHeader(
      ...["item", "measurement", "sampleNumber", "unit", "specification"],
      ...["lowerTolerance", "upperTolerance", "measured", "deviation", "result"],
    ),
    rows: items.flatMap((item) =>
      seriesList
        .filter(({ itemId }) => itemId === item.id)
        .flatMap((series) => createRows(item, series)),
    ),
  };
}
