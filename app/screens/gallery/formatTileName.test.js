import { formatTileName } from "./formatTileName";

test.each([
  ["Carton_Side view_01", "Carton_Side view_01"],
  ["Workmanship_Scratch_01", "Workmanship_\u200bScratch_01"],
  ["Extendable oak dining table_Top view_03", "Extendable…_Top view_03"],
  ["Golden sample from the client", "Golden sample from the client"],
])("a tile shows %j as %j", (name, expectedText) => {
  expect(formatTileName(name)).toBe(expectedText);
});

test("an item name of several words wraps before the description", () => {
  expect(formatTileName("Thùng carton_Chồng thùng_01")).toBe("Thùng carton_\u200bChồng thùng_01");
});
