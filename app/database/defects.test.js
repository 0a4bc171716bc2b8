import { createInspection } from "../../dev/testing/createInspection";
import {
  addTallies,
  attachPhotos,
  countItemDefects,
  countTallies,
  deleteDefect,
  detachPhotos,
  getDefectCounts,
  insertDefect,
  insertDefectWithPhotos,
  listDefects,
  listTallies,
  removeLatestTally,
  restoreDefect,
} from "./defects";
import { deleteItem } from "./items";
import { deletePhotos } from "./photos";

let database, reportId, item, photoIds, scratch;

beforeEach(async () => {
  const photos = [{ description: "Scratch" }, { description: "Scratch" }];
  ({ database, reportId, item } = await createInspection({ items: [{ name: "Chair", photos }] }));
  photoIds = item.photos.map((photo) => photo.id);
  scratch = { reportId, itemId: item.id, description: "Scratch", defectClass: "major" };
});

const getMajorCount = () => getDefectCounts(database, reportId).counts.major;

it("counts the quantities of the records", () => {
  insertDefect(database, { ...scratch, quantity: 3 });
  addTallies(database, reportId, "major", 2);
  expect(getMajorCount()).toBe(5);
});

it("keeps a defect outside AQL in the totals only", () => {
  insertDefect(database, { ...scratch, countsTowardAql: false });
  expect(getDefectCounts(database, reportId)).toMatchObject({
    counts: { major: 0 },
    totalCounts: { major: 1 },
  });
});

it("counts a defect with two photos once", () => {
  insertDefectWithPhotos(database, scratch, photoIds);
  expect(listDefects(database, reportId)).toMatchObject([{ quantity: 1, photoCount: 2 }]);
});

it.each([
  ["deleted", deletePhotos],
  ["detached", detachPhotos],
])("keeps the count when the photos are %s", (_, removePhotos) => {
  insertDefectWithPhotos(database, scratch, photoIds);
  removePhotos(database, photoIds);
  expect(getMajorCount()).toBe(1);
  expect(listDefects(database, reportId)[0].photoCount).toBe(0);
});

it("counts a tally that is then photographed once", () => {
  addTallies(database, reportId, "major");
  attachPhotos(database, listTallies(database, reportId)[0].id, photoIds);
  expect(listDefects(database, reportId)).toMatchObject([
    { description: "Scratch", itemName: "Chair", quantity: 1, isTally: false },
  ]);
});

it("removes the latest tally of the class", () => {
  addTallies(database, reportId, "major", 2);
  addTallies(database, reportId, "minor");
  const [first, , minor] = listTallies(database, reportId);
  removeLatestTally(database, reportId, "major");
  expect(listTallies(database, reportId)).toEqual([first, minor]);
});

it("never removes a described defect as a tally", () => {
  insertDefect(database, scratch);
  removeLatestTally(database, reportId, "major");
  expect(getMajorCount()).toBe(1);
  expect(countTallies(database, reportId).major).toBe(0);
});

it("restores a deleted defect with its photos", () => {
  const { id } = insertDefectWithPhotos(database, scratch, photoIds);
  deleteDefect(database, id);
  expect(getMajorCount()).toBe(0);
  restoreDefect(database, id);
  expect(listDefects(database, reportId)).toMatchObject([{ id, photoCount: 2 }]);
});

it("reports as many defects for an item as its deletion removes", () => {
  insertDefect(database, { ...scratch, quantity: 4 });
  addTallies(database, reportId, "major");
  expect(countItemDefects(database, item.id)).toBe(4);
  deleteItem(database, item.id);
  expect(getMajorCount()).toBe(1);
});
