import { DEFECT_CLASSES, formatAql } from "../../domain/aql";
import { createComparisonKey } from "../../utils/text";
import { sumBy } from "../../utils/sumBy";
import { createTextCell, EMPTY_CELL } from "./cells";
import { formatNumberRanges } from "./documentText";

const BOLD = { isBold: true };

/** Sums like defects, most severe first, and lists the numbers of their `photos`. */
export function groupDefects(defects, photos) {
  const groupsByKey = new Map();
  const groupsByDefectId = new Map();
  for (const defect of defects) {
    const { itemId, defectClass, countsTowardAql, description } = defect;
    const key = [itemId, defectClass, countsTowardAql, createComparisonKey(description)].join("|");
    if (!groupsByKey.has(key)) groupsByKey.set(key, { ...defect, quantity: 0, photoNumbers: [] });
    groupsByKey.get(key).quantity += defect.quantity;
    groupsByDefectId.set(defect.id, groupsByKey.get(key));
  }
  for (const { defectId, number } of photos) {
    groupsByDefectId.get(defectId)?.photoNumbers.push(number);
  }
  const groups = [...groupsByKey.values()];
  return DEFECT_CLASSES.flatMap((defectClass) => filterByClass(groups, defectClass));
}

function filterByClass(groups, defectClass) {
  return groups.filter((group) => group.defectClass === defectClass);
}

function sumQuantities(groups, defectClass) {
  return sumBy(filterByClass(groups, defectClass), ({ quantity }) => quantity);
}

function createNameCells({ itemName, description }, t) {
  return [createTextCell(itemName), createTextCell(description || t("document.notDescribed"))];
}

function createPhotosCell({ photoNumbers }) {
  return { text: formatNumberRanges(photoNumbers) };
}

export function createSamplingTable(aql, { t, language, cells }) {
  function createAqlCell(value) {
    if (value === 0) return { text: t("document.notAllowed") };
    const decimalPlaces = formatAql(value, "en").split(".")[1]?.length ?? 0;
    return { text: formatAql(value, language), value, numberFormat: (0).toFixed(decimalPlaces) };
  }

  return {
    columnWeights: [15, 21, 15, 10, 10, 13, 16],
    header: cells.createHeader("class", "aql", "sample", "ac", "re", "found", "result"),
    rows: aql.classes.map((plan) => [
      { text: cells.createClassCell(plan.defectClass).text },
      createAqlCell(plan.aql),
      ...[plan.sampleSize, plan.acceptanceNumber, plan.rejectionNumber, plan.defectCount].map(
        (count) => cells.createCountCell(count),
      ),
      cells.createResultCell(plan.verdict),
    ]),
  };
}

/** Returns a table with a row per group and a quantity column per class. */
export function createDefectTable(groups, { t, cells }) {
  const rows = groups.map((group) => [
    ...createNameCells(group, t),
    ...DEFECT_CLASSES.map((defectClass) =>
      defectClass === group.defectClass ? cells.createCountCell(group.quantity) : EMPTY_CELL,
    ),
    createPhotosCell(group),
  ]);
  const totalRow = [
    { text: t("document.total"), ...BOLD },
    EMPTY_CELL,
    ...DEFECT_CLASSES.map((defectClass) =>
      cells.createCountCell(sumQuantities(groups, defectClass), BOLD),
    ),
    EMPTY_CELL,
  ];
  return {
    columnWeights: [22, 28, 12, 10, 10, 18],
    header: cells.createHeader("item", "description", ...DEFECT_CLASSES, "photos"),
    rows: [...rows, totalRow],
  };
}

/** Returns the table of one class, whose total is set against its plan if there is one. */
export function createClassTable(groups, { defectClass, aql }, { t, cells }) {
  const plan = aql?.classes.find((candidate) => candidate.defectClass === defectClass);
  const planKeys = plan ? ["ac", "re", "result"] : [];
  const rows = filterByClass(groups, defectClass).map((group) => [
    ...createNameCells(group, t),
    cells.createCountCell(group.quantity),
    ...planKeys.map(() => EMPTY_CELL),
    createPhotosCell(group),
  ]);
  const planCells = plan && [
    cells.createCountCell(plan.acceptanceNumber, BOLD),
    cells.createCountCell(plan.rejectionNumber, BOLD),
    cells.createResultCell(plan.verdict),
  ];
  const totalRow = [
    { text: t("document.total"), ...BOLD },
    EMPTY_CELL,
    cells.createCountCell(sumQuantities(groups, defectClass), BOLD),
    ...(planCells ?? []),
    EMPTY_CELL,
  ];
  return {
    columnWeights: [22, 28, 12, ...planKeys.map(() => 10), 18],
    header: cells.createHeader("item", "description", "quantity", ...planKeys, "photos"),
    rows: [...rows, totalRow],
  };
}
