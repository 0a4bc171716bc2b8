import tables from "../../assets/data/samplingTables.json";
import { sumBy } from "../utils/sumBy";

export const DEFECT_CLASSES = ["critical", "major", "minor"];
export const INSPECTION_LEVELS = tables.levels;

/** The AQL of a class in which no defect is accepted. It is not a column of Table II-A. */
export const AQL_NOT_ALLOWED = 0;
export const AQL_VALUES = tables.aqlLabels.map(Number);

export const DEFAULT_SAMPLING = {
  lotSize: null,
  level: "II",
  aql: { critical: AQL_NOT_ALLOWED, major: 2.5, minor: 4 },
};
export const ZERO_COUNTS = { critical: 0, major: 0, minor: 0 };

const MIN_TABLE_LOT_SIZE = 2;

function getCodeLetter(lotSize, level) {
  if (!Number.isInteger(lotSize) || lotSize < 1) {
    throw new RangeError(`lotSize must be a positive integer, got ${lotSize}`);
  }
  const levelIndex = INSPECTION_LEVELS.indexOf(level);
  if (levelIndex === -1) {
    throw new RangeError(`level must be one of ${INSPECTION_LEVELS.join(", ")}, got ${level}`);
  }
  const range = tables.lotSizeRanges.find(
    ({ maxLotSize }) => maxLotSize === null || lotSize <= maxLotSize,
  );
  return range.codeLetters[levelIndex];
}

/** Returns the cell of Table II-A. `planLetter` is the row at which the cell's arrow ends. */
function getTableCell(codeLetter, aql) {
  if (aql === AQL_NOT_ALLOWED) return { planLetter: codeLetter, acceptanceNumber: 0 };
  const aqlIndex = AQL_VALUES.indexOf(aql);
  if (aqlIndex === -1) {
    throw new RangeError(`aql must be 0 or one of ${AQL_VALUES.join(", ")}, got ${aql}`);
  }
  const { planLetters, acceptanceNumbers } = tables.plans[codeLetter];
  return { planLetter: planLetters[aqlIndex], acceptanceNumber: acceptanceNumbers[aqlIndex] };
}

/**
 * Returns the ANSI/ASQ Z1.4 single sampling plan for normal inspection. `codeLetter` is Table I's,
 * and `sampleSize` is at most `lotSize`. A lot of 1 is outside the table and gets Ac 0 / Re 1.
 */
export function getSamplingPlan({ lotSize, level, aql }) {
  const codeLetter = getCodeLetter(lotSize, level);
  const cell = getTableCell(codeLetter, aql);
  const acceptanceNumber = lotSize < MIN_TABLE_LOT_SIZE ? 0 : cell.acceptanceNumber;
  return {
    codeLetter,
    sampleSize: Math.min(tables.sampleSizes[cell.planLetter], lotSize),
    acceptanceNumber,
    rejectionNumber: acceptanceNumber + 1,
  };
}

/**
 * Applies `sampling` to `counts`, the defects found per class. The top-level `sampleSize` is that
 * of the code letter; an arrow in the table can give a class another.
 */
export function evaluateSampling({ lotSize, level, aql }, counts) {
  const { codeLetter, sampleSize } = getSamplingPlan({ lotSize, level, aql: AQL_NOT_ALLOWED });
  const classes = DEFECT_CLASSES.map((defectClass) => {
    const plan = getSamplingPlan({ lotSize, level, aql: aql[defectClass] });
    const defectCount = counts[defectClass];
    const verdict = defectCount >= plan.rejectionNumber ? "fail" : "pass";
    return { ...plan, defectClass, aql: aql[defectClass], defectCount, verdict };
  });
  return {
    lotSize,
    level,
    codeLetter,
    sampleSize,
    isOutsideTable: lotSize < MIN_TABLE_LOT_SIZE,
    classes,
    verdict: classes.some(({ verdict }) => verdict === "fail") ? "fail" : "pass",
  };
}

/** Returns whether two `{ lotSize, level, aql }` values, either of which may be null, are equal. */
export function isSameSampling(first, second) {
  return (
    first?.lotSize === second?.lotSize &&
    first?.level === second?.level &&
    DEFECT_CLASSES.every((defectClass) => first?.aql[defectClass] === second?.aql[defectClass])
  );
}

/** Formats a member of `AQL_VALUES` with the digits that the standard prints: "0.010", "4.0". */
export function formatAql(aql, language) {
  const label = tables.aqlLabels[AQL_VALUES.indexOf(aql)];
  return language === "vi" ? label.replace(".", ",") : label;
}

/** Returns the sum of `counts` over the defect classes. */
export function sumCounts(counts) {
  return sumBy(DEFECT_CLASSES, (defectClass) => counts[defectClass]);
}
