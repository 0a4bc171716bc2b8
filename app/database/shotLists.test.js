import { createInspection } from "../../dev/testing/createInspection";
import { addShot, listMissingShots, listShots, removeShot } from "./shotLists";

let database, reportId, item;

beforeEach(async () => {
  const photos = [{ description: "Scratch" }, { description: "Trầy xước" }];
  ({ database, reportId, item } = await createInspection({
    items: [
      { name: "Chair", requiredDescriptions: ["Scratch", "Underside"], photos },
      { name: "Carton", photos: [{ description: "Underside" }] },
    ],
  }));
});

const listDescriptions = () => listShots(database, item.id).map((shot) => shot.description);

it("counts the item's own photos of each shot, in both languages", () => {
  expect(listShots(database, item.id).map((shot) => shot.photoCount)).toEqual([2, 0]);
});

it("lists only the items with missing shots", () => {
  expect(listMissingShots(database, reportId)).toMatchObject([
    { item: { name: "Chair" }, descriptions: ["Underside"] },
  ]);
});

it("refuses the translation of a listed shot", () => {
  expect(addShot(database, item.id, "trầy xước")).toEqual({ isDuplicate: true });
  expect(listDescriptions()).toHaveLength(2);
});

it("adds a removed shot back at its index", () => {
  removeShot(database, item.id, "Scratch");
  addShot(database, item.id, "Scratch", 0);
  expect(listDescriptions()).toEqual(["Scratch", "Underside"]);
});
