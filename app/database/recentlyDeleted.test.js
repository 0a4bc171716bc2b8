import { createTestDatabase } from "../../dev/testing/createTestAccount";
import { deleteRow } from "./applyLocalChange";
import { createItem, deleteItem } from "./items";
import { deletePhotos, insertPhoto } from "./photos";
import { markRowsPurged } from "./purge";
import { countRecentlyDeleted, listRecentlyDeleted } from "./recentlyDeleted";
import { createReport, deleteReport } from "./reports";
import { syncScopes } from "./schema/syncTables";

let database;
let report;
let item;
let photo;

beforeEach(async () => {
  database = await createTestDatabase();
  report = createReport(database, { title: "Lot A", date: "2027-01-11", language: "en" });
  item = createItem(database, report.id, { name: "Carton" });
  photo = insertPhoto(database, { itemId: item.id, description: "Label" });
  insertPhoto(database, { itemId: item.id, description: "Side view" });
});

test("a deleted photo is listed with its report", () => {
  deletePhotos(database, [photo.id]);
  expect(listRecentlyDeleted(database)).toMatchObject([
    { entity: "photo", id: photo.id, name: "Carton_Label_01", reportTitle: "Lot A", role: null },
  ]);
});

test("a deleted item stands for the photos that were deleted with it", () => {
  deleteItem(database, item.id);
  expect(listRecentlyDeleted(database)).toMatchObject([
    { entity: "item", id: item.id, photoCount: 2 },
  ]);
});

test("a deleted report hides what was deleted in it earlier", () => {
  deletePhotos(database, [photo.id]);
  deleteReport(database, report.id);
  expect(listRecentlyDeleted(database)).toMatchObject([
    { entity: "report", name: "Lot A", photoCount: 1 },
  ]);
});

test("the newest deletion comes first", () => {
  const otherItem = createItem(database, report.id, { name: "Chair" });
  deleteRow(database, "item", otherItem.id, 1000);
  deleteRow(database, "photo", photo.id, 2000);
  expect(listRecentlyDeleted(database).map(({ id }) => id)).toEqual([photo.id, otherItem.id]);
});

test("the count equals the number of entries", () => {
  deletePhotos(database, [photo.id]);
  deleteItem(database, createItem(database, report.id, { name: "Chair" }).id);
  deleteReport(database, createReport(database, { ...report, id: undefined }).id);
  expect(countRecentlyDeleted(database)).toBe(3);
});

test("a purged row is not listed", () => {
  deletePhotos(database, [photo.id]);
  markRowsPurged(database, Date.now());
  expect(listRecentlyDeleted(database)).toEqual([]);
});

test("a former member's copy lists nothing, because nothing in it can be restored", () => {
  deletePhotos(database, [photo.id]);
  database.orm
    .insert(syncScopes)
    .values({ id: report.id, kind: "report", role: "formerMember" })
    .run();
  expect(listRecentlyDeleted(database)).toEqual([]);
});
