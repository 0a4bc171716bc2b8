import { createInspection } from "../../dev/testing/createInspection";
import { deleteItem } from "./items";
import { deletePhotos } from "./photos";
import { deleteReport } from "./reports";
import { searchReports } from "./search";

let database, report;

beforeEach(async () => {
  ({ database, report } = await createInspection({
    title: "Ghế gỗ, đợt 2",
    client: "100% Oak",
    items: [
      { name: "Ghế", photos: [{ description: "Trầy xước" }, { description: "Mặt trước" }] },
      { name: "Carton", photos: [{ description: "Label", ocrText: "PO 4512\nC\\NO 12" }] },
    ],
  }));
});

function findNames(text, limits) {
  const { reports, items, photos } = searchReports(database, text, limits);
  return [...reports.rows, ...items.rows, ...photos.rows].map((row) => row.title ?? row.name);
}

it.each(["tray xuoc", "TRẦY XƯỚC", "Trầy xước".normalize("NFD"), " xuoc  tray "])(
  'finds "Trầy xước" by %j',
  (text) => {
    expect(findNames(text)).toEqual(["Ghế_Trầy xước_01"]);
  },
);

it('finds "đ" by "d"', () => {
  expect(findNames("dot")).toEqual(["Ghế gỗ, đợt 2"]);
});

it("finds a photo by its recognized text", () => {
  expect(findNames("4512")).toEqual(["Carton_Label_01"]);
});

it("finds reports, items and photos, the newest photo first", () => {
  expect(findNames("ghe")).toEqual([
    "Ghế gỗ, đợt 2",
    "Ghế",
    "Ghế_Mặt trước_01",
    "Ghế_Trầy xước_01",
  ]);
});

it.each([
  ["%", ["Ghế gỗ, đợt 2"]],
  ["n_l", ["Carton_Label_01"]],
  ["c_rton", []],
  ["c\\no", ["Carton_Label_01"]],
  ["'", []],
])("treats %j as plain text", (text, expected) => {
  expect(findNames(text)).toEqual(expected);
});

it("finds nothing for blank text", () => {
  expect(findNames("  ")).toEqual([]);
});

it("says when a group has more rows than its limit", () => {
  const groups = searchReports(database, "ghe", { reports: 1, items: 1, photos: 1 });
  expect(groups.photos).toEqual({ rows: [expect.anything()], hasMore: true });
  expect(groups.items.hasMore).toBe(false);
});

it("finds nothing in a deleted report", () => {
  deleteReport(database, report.id);
  expect(findNames("ghe")).toEqual([]);
});

it("finds nothing in a deleted item", () => {
  deleteItem(database, report.items[1].id);
  expect(findNames("carton")).toEqual([]);
});

it("finds no deleted photo", () => {
  deletePhotos(database, [report.items[1].photos[0].id]);
  expect(findNames("4512")).toEqual([]);
});
