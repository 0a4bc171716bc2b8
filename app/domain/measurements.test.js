import fc from "fast-check";
import { parseMeasurementValue } from "./measurementParser";
import {
  evaluateSample,
  findNextEmptySample,
  formatDeviation,
  formatSpecification,
  formatValueForInput,
  groupIntoSeries,
} from "./measurements";

function createSpecification(specifiedValue, lowerTolerance, upperTolerance) {
  return { label: "Length", unit: "cm", specifiedValue, lowerTolerance, upperTolerance };
}

describe("evaluateSample", () => {
  it("passes 10.3 against 10.1 ± 0.2", () => {
    expect(evaluateSample(10.3, createSpecification(10.1, 0.2, 0.2))).toEqual({
      deviation: 0.2,
      isWithinTolerance: true,
    });
  });

  it("passes each limit and fails one thousandth beyond it", () => {
    const thousandths = fc.integer({ min: 0, max: 5_000_000 });
    fc.assert(
      fc.property(thousandths, thousandths, thousandths, (specified, lower, upper) => {
        const specification = createSpecification(specified / 1000, lower / 1000, upper / 1000);
        const verdicts = [-lower - 1, -lower, upper, upper + 1].map(
          (offset) => evaluateSample((specified + offset) / 1000, specification).isWithinTolerance,
        );
        expect(verdicts).toEqual([false, true, true, false]);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it("passes a limit that is a repeating fraction", () => {
    const specification = createSpecification(1 / 3, 1 / 3, 1 / 3);
    expect(evaluateSample(2 / 3, specification).isWithinTolerance).toBe(true);
  });

  it("leaves a side without a tolerance unlimited", () => {
    expect(evaluateSample(900, createSpecification(60, 0, null)).isWithinTolerance).toBe(true);
  });

  it.each([
    ["no value", null, createSpecification(60, 1, 1)],
    ["no specified value", 61, createSpecification(null, null, null)],
    ["no tolerance", 61, createSpecification(60, null, null)],
  ])("gives no verdict with %s", (_, value, specification) => {
    expect(evaluateSample(value, specification).isWithinTolerance).toBeNull();
  });
});

describe("groupIntoSeries", () => {
  it("judges every sample by the specification of the series' first row", () => {
    const [series] = groupIntoSeries([
      { id: "a", seriesId: "length", value: 60, ...createSpecification(60, 1, 1) },
      { id: "b", seriesId: "length", value: 63, ...createSpecification(60, 5, 5) },
    ]);
    expect(series.samples.map((sample) => sample.isWithinTolerance)).toEqual([true, false]);
  });
});

describe("findNextEmptySample", () => {
  const seriesList = [
    { seriesId: "length", samples: [{ id: "a", value: null }] },
    {
      seriesId: "width",
      samples: [
        { id: "b", value: null },
        { id: "c", value: 0 },
      ],
    },
    { seriesId: "weight", samples: [{ id: "d", value: null }] },
  ];

  it("skips samples that have a value", () => {
    expect(findNextEmptySample(seriesList, { seriesId: "width", sampleId: "b" })).toEqual({
      seriesId: "weight",
      sampleId: "d",
    });
  });

  it("wraps around to the first series", () => {
    expect(findNextEmptySample(seriesList, { seriesId: "weight", sampleId: "d" }).sampleId).toBe(
      "a",
    );
  });

  it("continues after the series of a new sample", () => {
    expect(findNextEmptySample(seriesList, { seriesId: "width", sampleId: null }).sampleId).toBe(
      "d",
    );
  });

  it("returns null when only the current sample is empty", () => {
    expect(findNextEmptySample([seriesList[0]], { seriesId: "length", sampleId: "a" })).toBeNull();
  });
});

describe("formatting", () => {
  it.each([
    [createSpecification(12.5, 0.5, 0.5), "en", "12.5 ± 0.5 cm"],
    [createSpecification(12.5, 0.5, 1), "vi", "12,5 +1 / −0,5 cm"],
    [createSpecification(10.1, 0.2, null), "en", "10.1 cm (≥ 9.9)"],
    [createSpecification(-18, null, 2), "en", "−18 cm (≤ −16)"],
    [createSpecification(60, null, null), "en", "60 cm"],
    [createSpecification(null, null, null), "en", ""],
  ])("formats the specification %j in %s as %j", (specification, language, expected) => {
    expect(formatSpecification(specification, language)).toBe(expected);
  });

  it("signs a deviation", () => {
    expect([formatDeviation(0.8, "en"), formatDeviation(-0.8, "vi")]).toEqual(["+0.8", "−0,8"]);
  });

  it("formats input text that parses back to the same value in Vietnamese", () => {
    fc.assert(
      fc.property(fc.integer({ min: -999_999, max: 999_999 }), (thousandths) => {
        const value = thousandths / 1000;
        expect(parseMeasurementValue(formatValueForInput(value), "vi")).toEqual({ value });
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});
