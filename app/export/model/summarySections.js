import { DEFECT_CLASSES } from "../../domain/aql";
import { joinDetails } from "../../utils/text";
import { createLabelCell, createTextCell } from "./cells";
import { createClassTable, createDefectTable, createSamplingTable } from "./defectTables";
import { cleanText } from "./documentText";
import { createOutOfToleranceTable } from "./measurementTables";
import { createDateCell } from "./photoStamps";

/**
 * @typedef {object} Section
 * @property {string} heading
 * @property {string} [note] A line under the heading.
 * @property {import("./cells").Table} [table]
 * @property {string[]} [paragraphs]
 */

/** Returns the table of the report's header fields, leaving out the empty ones. */
export function createFieldTable(report, photoCount, locale) {
  const { t, cells } = locale;
  const createText = (text) => text && createTextCell(text);
  const createCount = (count) => count !== null && cells.createCountCell(count);
  const cellsByField = {
    client: createText(report.client),
    po: createText(report.po),
    factory: createText(report.factory),
    date: createDateCell(report.date, locale),
    inspectionType: createText(
      report.inspectionType && t(`document.inspectionTypes.${report.inspectionType}`),
    ),
    product: createText(report.product),
    inspector: createText(report.inspector),
    orderedQuantity: createCount(report.orderedQuantity),
    packedQuantity: createCount(report.packedQuantity),
    cartonCount: createCount(report.cartonCount),
    openedCartons: createText(report.openedCartons),
    photoCount: photoCount > 0 && createCount(photoCount),
  };
  return {
    columnWeights: [34, 66],
    header: null,
    rows: Object.entries(cellsByField)
      .filter(([, cell]) => cell)
      .map(([field, cell]) => [createLabelCell(t(`document.fields.${field}`)), cell]),
  };
}

function createSamplingSection(aql, locale) {
  const { t, formatters } = locale;
  const lotSize = formatters.formatNumber(aql.lotSize);
  const isWholeLot = aql.classes.every(({ sampleSize }) => sampleSize === aql.lotSize);
  return {
    heading: t("document.sampling"),
    note: joinDetails(
      t("document.samplingPlan", { lotSize, level: aql.level, codeLetter: aql.codeLetter }),
      isWholeLot && t("document.wholeLot"),
    ),
    table: createSamplingTable(aql, locale),
  };
}

function createClassSections(groups, aql, locale) {
  return DEFECT_CLASSES.filter(
    (defectClass) => aql || groups.some((group) => group.defectClass === defectClass),
  ).map((defectClass) => ({
    heading: locale.t(`document.classHeadings.${defectClass}`),
    table: createClassTable(groups, { defectClass, aql }, locale),
  }));
}

/**
 * Returns the Sections of the first page that have data. With `isGroupedByClass`, each defect
 * class has a section of its own.
 */
export function createSummarySections({ findings, defectGroups, isGroupedByClass }, locale) {
  const { t } = locale;
  const { aql, outOfTolerance } = findings;
  const countedGroups = defectGroups.filter(({ countsTowardAql }) => countsTowardAql);
  const otherGroups = defectGroups.filter(({ countsTowardAql }) => !countsTowardAql);
  const remarks = cleanText(findings.remarks).trim();
  const createDefectSection = (heading, groups) =>
    groups.length > 0 && { heading, table: createDefectTable(groups, locale) };

  return [
    aql && createSamplingSection(aql, locale),
    ...(isGroupedByClass
      ? createClassSections(countedGroups, aql, locale)
      : [createDefectSection(t("document.defects"), countedGroups)]),
    createDefectSection(t("document.defectsOutsideAql"), otherGroups),
    outOfTolerance.length > 0 && {
      heading: t("document.outOfTolerance"),
      table: createOutOfToleranceTable(outOfTolerance, locale),
    },
    remarks && { heading: t("document.remarks"), paragraphs: remarks.split("\n") },
  ].filter(Boolean);
}
