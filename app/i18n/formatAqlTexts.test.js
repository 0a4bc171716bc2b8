import { DEFAULT_SAMPLING, ZERO_COUNTS, evaluateSampling } from "../domain/aql";
import { formatSamplingNotes, formatVerdictReason } from "./formatAqlTexts";
import { getTranslator } from "./index";

const t = getTranslator("en");

function evaluateLot(lotSize, counts = ZERO_COUNTS, aql = DEFAULT_SAMPLING.aql) {
  return evaluateSampling({ ...DEFAULT_SAMPLING, lotSize, aql }, counts);
}

it("names each class that fails", () => {
  expect(formatVerdictReason(t, evaluateLot(1200, { critical: 1, major: 6, minor: 7 }))).toBe(
    "1 Critical found. None is allowed.\n6 Major found. The limit is 5.",
  );
});

it.each([
  [1200, []],
  [90, [expect.stringContaining("Major: inspect 20 pieces, not 13.")]],
  [2, ["Inspect the whole lot: all 2 pieces."]],
  [1, [expect.stringContaining("outside the table")]],
])("gives the notes for a lot of %d", (lotSize, expected) => {
  expect(formatSamplingNotes(t, evaluateLot(lotSize))).toEqual(expected);
});

it("says when an arrow makes one class inspect the whole lot", () => {
  const evaluation = evaluateLot(1200, ZERO_COUNTS, { ...DEFAULT_SAMPLING.aql, critical: 0.01 });
  expect(formatSamplingNotes(t, evaluation)).toEqual([
    expect.stringContaining("Critical: inspect the whole lot, all 1,200 pieces."),
  ]);
});
