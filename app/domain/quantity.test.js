import { parseQuantity } from "./quantity";

describe("parseQuantity", () => {
  it.each(["1200", "1,200", "1.200", "1 200", " 1\u202f200 ", "01200"])(
    "reads %j as 1200",
    (text) => {
      expect(parseQuantity(text)).toEqual({ value: 1200 });
    },
  );

  it("reads several digit groups", () => {
    expect(parseQuantity("1.200.000")).toEqual({ value: 1_200_000 });
  });

  it("reads blank text as no value", () => {
    expect(parseQuantity("  ")).toEqual({ value: null });
  });

  it.each(["12.5", "1,20", "0,200", "1,200.000", "-5", "1e3", "12 pcs"])("rejects %j", (text) => {
    expect(parseQuantity(text)).toEqual({ error: "notWholeNumber" });
  });

  it("rejects a value below the minimum", () => {
    expect(parseQuantity("0", { minimum: 1 })).toEqual({ error: "tooSmall" });
  });

  it("rejects a value above the maximum", () => {
    expect(parseQuantity("1,000,000,000")).toEqual({ error: "tooLarge" });
  });
});
