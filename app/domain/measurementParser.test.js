import { parseMeasurementValue } from "./measurementParser";

describe.each(["en", "vi"])("parseMeasurementValue in %s", (language) => {
  it.each([
    ["12,5", 12.5],
    ["12.5", 12.5],
    ["12.375", 12.375],
    ["3/8", 0.375],
    ["12 1/2", 12.5],
    ["12-1/2", 12.5],
    ["12½", 12.5],
    ["0,125", 0.125],
    [",5", 0.5],
    ["12.", 12],
    ["-18", -18],
    ["−1 1/4", -1.25],
    ["-0", 0],
    ["1 200", 1200],
    ["1,200.5", 1200.5],
    ["1.200,5", 1200.5],
    ["1,200,000", 1_200_000],
    ["", null],
  ])("reads %j as %p", (text, value) => {
    expect(parseMeasurementValue(text, language)).toEqual({ value });
  });

  it('returns both meanings of "1,200" instead of a value', () => {
    expect(parseMeasurementValue("1,200", language)).toEqual({
      error: "ambiguous",
      candidates: [1200, 1.2],
    });
  });

  it.each([
    ["abc", "notNumber"],
    ["12 cm", "notNumber"],
    ["1/0", "notNumber"],
    ["1.2.3", "notNumber"],
    ["12 5", "notNumber"],
    ["-", "notNumber"],
    [".", "notNumber"],
    ["1e3", "notNumber"],
    ["0.1234567", "tooPrecise"],
    ["10000000", "tooLarge"],
  ])("rejects %j as %s", (text, error) => {
    expect(parseMeasurementValue(text, language)).toEqual({ error });
  });
});

describe('parseMeasurementValue with "1.200"', () => {
  it("reads a decimal in English", () => {
    expect(parseMeasurementValue("1.200", "en")).toEqual({ value: 1.2 });
  });

  it("finds it ambiguous in Vietnamese, which groups thousands with a point", () => {
    expect(parseMeasurementValue("1.200", "vi").error).toBe("ambiguous");
  });
});
