import { createTestDatabase } from "../../dev/testing/createTestAccount";
import { deleteRow } from "./applyLocalChange";
import { insertDefect, listDefects } from "./defects";
import { createItem, deleteItem, listItems, renameItem, reorderItem, restoreItem } from "./items";
import { insertPhoto, listItemPhotos } from "./photos";
import { createReport } from "./reports";

let database;
let report;
let carton;

const addPhoto = () => insertPhoto(database, { itemId: carton.id, description: "Side view" });
const listPhotoNames = () => listItemPhotos(database, carton.id).map((photo) => photo.name);
const listItemNames = () => listItems(database, report.id).map((item) => item.name);

beforeEach(async () => {
  database = await createTestDatabase();
  report = createReport(database, { title: "Lot A", date: "2027-01-11", language: "en" });
  carton = createItem(database, report.id, { name: "Carton" });
});

test("a dragged item keeps its new index", () => {
  createItem(database, report.id, { name: "Chair" });
  reorderItem(database, listItems(database, report.id), 1, 0);
  expect(listItemNames()).toEqual(["Chair", "Carton"]);
});

test("renaming an item renames its photos", () => {
  addPhoto();
  renameItem(database, carton.id, "Outer carton");
  expect(listPhotoNames()).toEqual(["Outer carton_Side view_01"]);
});

test("deleting an item deletes its defects", () => {
  insertDefect(database, {
    reportId: report.id,
    itemId: carton.id,
    description: "Dent",
    defectClass: "major",
  });
  deleteItem(database, carton.id);
  expect(listDefects(database, report.id)).toEqual([]);
});

test("restoring an item restores only the photos that were deleted with it", () => {
  deleteRow(database, "photo", addPhoto().id, 1);
  addPhoto();
  deleteItem(database, carton.id);
  restoreItem(database, carton.id);
  expect(listPhotoNames()).toEqual(["Carton_Side view_02"]);
});

test("a deleted item is hidden", () => {
  addPhoto();
  deleteItem(database, carton.id);
  expect(listItemNames()).toEqual([]);
});

test("a deleted item that receives a photo stays visible", () => {
  deleteItem(database, carton.id);
  addPhoto();
  expect(listItemNames()).toEqual(["Carton"]);
});
