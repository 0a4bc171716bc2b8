import { readFileSync } from "node:fs";
import {
  AQL_NOT_ALLOWED,
  DEFAULT_SAMPLING,
  INSPECTION_LEVELS,
  ZERO_COUNTS,
  evaluateSampling,
  formatAql,
  getSamplingPlan,
} from "./aql";
import tables from "../../assets/data/samplingTables.json";

function readFixture(name) {
  const [header, ...lines] = readFileSync(require.resolve(`./fixtures/${name}`), "utf8")
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(","));
  return lines.map((cells) => Object.fromEntries(header.map((key, index) => [key, cells[index]])));
}

const lotSizeRanges = readFixture("code-letters.csv");
const expectedPlans = readFixture("normal-single-plans.csv");

/** Both ends of each lot size range of Table I, at each level. */
const boundaries = lotSizeRanges.flatMap((range) =>
  INSPECTION_LEVELS.flatMap((level) =>
    [range.lot_min, range.lot_max || 999_999_999].map((lotSize) => ({
      lotSize: Number(lotSize),
      level,
      codeLetter: range[level],
    })),
  ),
);

describe("getSamplingPlan", () => {
  it("gives Table I's code letter at both ends of every lot size range and level", () => {
    const actual = boundaries.map(({ lotSize, level }) => ({
      lotSize,
      level,
      codeLetter: getSamplingPlan({ lotSize, level, aql: 2.5 }).codeLetter,
    }));
    expect(actual).toHaveLength(15 * 7 * 2);
    expect(actual).toEqual(boundaries);
  });

  it.each(expectedPlans)("gives the plan of cell $code_letter, AQL $aql", (cell) => {
    const cellBoundaries = boundaries.filter(({ codeLetter }) => codeLetter === cell.code_letter);
    expect(cellBoundaries.length).toBeGreaterThan(0);
    for (const { lotSize, level } of cellBoundaries) {
      expect(getSamplingPlan({ lotSize, level, aql: Number(cell.aql) })).toEqual({
        codeLetter: cell.code_letter,
        sampleSize: Math.min(Number(cell.sample_size), lotSize),
        acceptanceNumber: Number(cell.ac),
        rejectionNumber: Number(cell.re),
      });
    }
  });

  it("bundles the uncapped sample size of all 256 cells", () => {
    const sampleSizes = Object.values(tables.plans).flatMap(({ planLetters }) =>
      planLetters.map((planLetter) => tables.sampleSizes[planLetter]),
    );
    expect(sampleSizes).toHaveLength(256);
    expect(sampleSizes).toEqual(expectedPlans.map((cell) => Number(cell.sample_size)));
  });

  it("gives Ac 0 / Re 1 on the code letter's sample when no defect is allowed", () => {
    expect(getSamplingPlan({ lotSize: 1200, level: "II", aql: AQL_NOT_ALLOWED })).toEqual({
      codeLetter: "J",
      sampleSize: 80,
      acceptanceNumber: 0,
      rejectionNumber: 1,
    });
  });

  it("inspects a lot of 1 with Ac 0 / Re 1 at any AQL", () => {
    expect(getSamplingPlan({ lotSize: 1, level: "II", aql: 10 })).toMatchObject({
      sampleSize: 1,
      acceptanceNumber: 0,
      rejectionNumber: 1,
    });
  });

  it.each([
    [{ lotSize: 0 }, "lotSize"],
    [{ lotSize: 12.5 }, "lotSize"],
    [{ level: "IV" }, "level"],
    [{ aql: 3 }, "aql"],
  ])("rejects %j and names the parameter", (overrides, parameter) => {
    expect(() => getSamplingPlan({ lotSize: 1200, level: "II", aql: 2.5, ...overrides })).toThrow(
      `${parameter} must be`,
    );
  });
});

describe("evaluateSampling", () => {
  const sampling = { ...DEFAULT_SAMPLING, lotSize: 1200 };

  it("passes with each class at its acceptance number", () => {
    expect(evaluateSampling(sampling, { critical: 0, major: 5, minor: 7 }).verdict).toBe("pass");
  });

  it.each([{ critical: 1 }, { major: 6 }, { minor: 8 }])("fails with %j", (counts) => {
    expect(evaluateSampling(sampling, { ...ZERO_COUNTS, ...counts }).verdict).toBe("fail");
  });

  it("gives a class its own sample size when its cell is an arrow", () => {
    const { sampleSize, classes } = evaluateSampling({ ...sampling, lotSize: 90 }, ZERO_COUNTS);
    expect([sampleSize, ...classes.map((plan) => plan.sampleSize)]).toEqual([13, 13, 20, 13]);
  });

  it("marks a lot of 1 as outside the table", () => {
    expect(evaluateSampling({ ...sampling, lotSize: 1 }, ZERO_COUNTS).isOutsideTable).toBe(true);
  });
});

describe("formatAql", () => {
  it.each([
    [0.01, "en", "0.010"],
    [4, "en", "4.0"],
    [10, "en", "10"],
    [2.5, "vi", "2,5"],
  ])("formats %d in %s as %s", (aql, language, expected) => {
    expect(formatAql(aql, language)).toBe(expected);
  });
});
