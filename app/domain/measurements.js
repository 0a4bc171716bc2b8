import { MAX_DECIMAL_PLACES } from "./measurementParser";

export const MAX_LABEL_LENGTH = 80;
export const MAX_UNIT_LENGTH = 16;
export const MAX_SAMPLE_COUNT = 200;

const MINUS_SIGN = "−";

/** Removes binary floating-point error, so that 10.3 − 10.1 equals 0.2. */
function roundValue(value) {
  return Number(value.toFixed(MAX_DECIMAL_PLACES));
}

/** Returns the fields that the samples of one series share. */
export function getSpecification({ label, unit, specifiedValue, lowerTolerance, upperTolerance }) {
  return { label, unit, specifiedValue, lowerTolerance, upperTolerance };
}

/**
 * Compares `value` with a specification. A value on a limit passes, and a null tolerance leaves
 * its side unlimited. `isWithinTolerance` is null when there is no value or no limit.
 */
export function evaluateSample(value, { specifiedValue, lowerTolerance, upperTolerance }) {
  if (value === null || specifiedValue === null) {
    return { deviation: null, isWithinTolerance: null };
  }
  const deviation = roundValue(value - specifiedValue);
  if (lowerTolerance === null && upperTolerance === null) {
    return { deviation, isWithinTolerance: null };
  }
  const isBelowLimit = lowerTolerance !== null && -deviation > roundValue(lowerTolerance);
  const isAboveLimit = upperTolerance !== null && deviation > roundValue(upperTolerance);
  return { deviation, isWithinTolerance: !isBelowLimit && !isAboveLimit };
}

/**
 * Groups ordered measurement `rows` into series. A series takes its specification from its first
 * row, which also covers a sample that was added while another phone edited the specification.
 */
export function groupIntoSeries(rows) {
  const seriesById = new Map();
  for (const row of rows) {
    const { id, seriesId, reportId, itemId, value } = row;
    if (!seriesById.has(seriesId)) {
      seriesById.set(seriesId, {
        seriesId,
        reportId,
        itemId,
        ...getSpecification(row),
        samples: [],
      });
    }
    const series = seriesById.get(seriesId);
    series.samples.push({ id, value, ...evaluateSample(value, series) });
  }
  return [...seriesById.values()];
}

/**
 * Returns `{ seriesId, sampleId }` of the first sample without a value after `current`, wrapping
 * around, or null. A null `current.sampleId` stands for the end of its series.
 */
export function findNextEmptySample(seriesList, current) {
  const entries = seriesList.flatMap(({ seriesId, samples }) =>
    samples.map(({ id, value }) => ({ seriesId, sampleId: id, value })),
  );
  const currentIndex = current.sampleId
    ? entries.findIndex(({ sampleId }) => sampleId === current.sampleId)
    : entries.map(({ seriesId }) => seriesId).lastIndexOf(current.seriesId);
  const next = [...entries.slice(currentIndex + 1), ...entries.slice(0, currentIndex + 1)].find(
    ({ sampleId, value }) => value === null && sampleId !== current.sampleId,
  );
  return next ? { seriesId: next.seriesId, sampleId: next.sampleId } : null;
}

/** Returns `value` as text that `parseMeasurementValue` accepts in either language. */
export function formatValueForInput(value) {
  return value === null ? "" : String(roundValue(value));
}

/** Formats `value` with the decimal separator of `language` and without grouping: "60.4 cm". */
export function formatMeasurementValue(value, language, unit = "") {
  const text = formatValueForInput(value).replace("-", MINUS_SIGN);
  return `${language === "vi" ? text.replace(".", ",") : text} ${unit}`.trim();
}

/** Formats `deviation` with its sign: "+0.8". */
export function formatDeviation(deviation, language) {
  return `${deviation > 0 ? "+" : ""}${formatMeasurementValue(deviation, language)}`;
}

/** Returns "± 1", "+1 / −0.5", the limit of a one-sided tolerance ("≥ 59"), or "". */
export function formatTolerance({ specifiedValue, lowerTolerance, upperTolerance }, language) {
  const format = (value) => formatMeasurementValue(value, language);
  if (specifiedValue === null || (lowerTolerance === null && upperTolerance === null)) return "";
  if (upperTolerance === null) return `≥ ${format(specifiedValue - lowerTolerance)}`;
  if (lowerTolerance === null) return `≤ ${format(specifiedValue + upperTolerance)}`;
  if (lowerTolerance === upperTolerance) return `± ${format(upperTolerance)}`;
  return `+${format(upperTolerance)} / ${MINUS_SIGN}${format(lowerTolerance)}`;
}

/** Returns "60 ± 1 cm" or "60 cm (≥ 59)", or "" when the series has no specified value. */
export function formatSpecification(series, language) {
  const { specifiedValue, lowerTolerance, upperTolerance, unit } = series;
  if (specifiedValue === null) return "";
  const tolerance = formatTolerance(series, language);
  const isOneSided = (lowerTolerance === null) !== (upperTolerance === null);
  const parts = isOneSided ? [unit, `(${tolerance})`] : [tolerance, unit];
  return [formatMeasurementValue(specifiedValue, language), ...parts].filter(Boolean).join(" ");
}
