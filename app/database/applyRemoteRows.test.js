import { createTestDatabase } from "../../dev/testing/createTestAccount";
import { getRow, restoreRow, updateRow } from "./applyLocalChange";
import { applyRemoteRows } from "./applyRemoteRows";
import { listChangeEvents } from "./changeEvents";
import { enrolScope } from "./enrolment";
import { updateFileFields } from "./fileTransfers";
import { photos } from "./schema/reportTables";

const PHOTO_FIELDS = {
  createdAt: 1,
  reportId: "report-1",
  itemId: "item-1",
  authorId: "author-1",
  kind: "photo",
  name: "Carton_Label_01",
  description: "Label",
  sequenceNumber: 1,
  position: 1,
};

let database;

function pullPhoto(fields, id = "photo-1") {
  applyRemoteRows(database, [{ entity: "photo", id, fields: { ...PHOTO_FIELDS, ...fields } }]);
  return getRow(database, "photo", id);
}

beforeEach(async () => {
  database = await createTestDatabase();
  enrolScope(database, { id: "report-1", kind: "report", role: "member" });
  pullPhoto({});
});

test("stores a child that arrives before its parent, and queues no event", () => {
  expect(getRow(database, "photo", "photo-1").name).toBe("Carton_Label_01");
  expect(listChangeEvents(database, "report-1", 1)).toEqual([]);
});

test("updates the search columns", () => {
  expect(pullPhoto({ name: "Góc móp" }).searchText).toContain("goc mop");
});

test("keeps only the fields that have a queued event", () => {
  updateRow(database, "photo", "photo-1", { name: "Local" });
  expect(pullPhoto({ name: "Remote", position: 7 })).toMatchObject({ name: "Local", position: 7 });
});

test("ignores a purge while a restore of the row is queued", () => {
  pullPhoto({ deletedAt: 5 });
  restoreRow(database, "photo", "photo-1");
  expect(pullPhoto({ deletedAt: 5, purgedAt: 6 })).toMatchObject({
    deletedAt: null,
    purgedAt: null,
  });
});

test("ignores the cloud id of another edit while a local edit is queued", () => {
  updateRow(database, "photo", "photo-1", { editId: "local", editedPath: "edits/local.jpg" });
  expect(pullPhoto({ editId: "remote", editedCloudId: "cloud-1" })).toMatchObject({
    editedPath: "edits/local.jpg",
    editedCloudId: null,
  });
});

test("clears the path of an edit that another phone replaced", () => {
  pullPhoto({ editId: "first" });
  updateFileFields(database, "photo", "photo-1", { editedPath: "edits/first.jpg" });
  expect(pullPhoto({ editId: "second" }).editedPath).toBeNull();
});

test("never takes a file path from the server", () => {
  expect(pullPhoto({ originalPath: "../other.jpg" }).originalPath).toBeNull();
});

test("notifies nobody of a row that did not change", () => {
  const changeCount = database.getChangeCount([photos]);
  pullPhoto({});
  expect(database.getChangeCount([photos])).toBe(changeCount);
});

test("stores a full page of rows", () => {
  const rows = Array.from({ length: 1000 }, (_, index) => ({
    entity: "photo",
    id: `page-${index}`,
    fields: PHOTO_FIELDS,
  }));
  applyRemoteRows(database, rows);
  expect(database.orm.select().from(photos).all()).toHaveLength(1001);
});
