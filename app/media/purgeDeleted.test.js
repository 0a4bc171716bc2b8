import { insertReports } from "../../dev/seed/seedReports";
import { createTestAccount } from "../../dev/testing/createTestAccount";
import { deleteRow, getRow, insertRow, restoreRow, updateRow } from "../database/applyLocalChange";
import { deleteItem, listItems } from "../database/items";
import { getPhoto, insertPhoto } from "../database/photos";
import { markRowsPurged } from "../database/purge";
import { syncScopes } from "../database/schema/syncTables";
import { openAccount } from "../stores/openAccount";
import { purgeAllDeletedRows, purgeExpiredRows, removePurgedFiles } from "./purgeDeleted";

const DAY_MS = 24 * 60 * 60 * 1000;

let account;
let database;
let report;
let item;
let photo;
let otherPhoto;

const getDaysAgo = (dayCount) => Date.now() - dayCount * DAY_MS;
const hasFile = (path) => account.fileSystem.exists(account.mediaStorage.getUri(path));

function enrolReport() {
  database.orm.insert(syncScopes).values({ id: report.id, kind: "report", role: "owner" }).run();
}

async function writeFile(path) {
  await account.fileSystem.writeBytes(account.mediaStorage.getUri(path), new Uint8Array([1]));
  return path;
}

beforeEach(async () => {
  account = await createTestAccount();
  ({ database } = account);
  const photos = [
    { description: "Label" },
    { description: "Label", latitude: 10.8, longitude: 106.7 },
  ];
  [report] = await insertReports(account, [
    { title: "Lot A", items: [{ name: "Carton", photos }] },
  ]);
  [item] = report.items;
  [otherPhoto, photo] = item.photos;
});

test.each([
  [29.9, true],
  [30.1, false],
])("after %d days in Recently deleted, a file exists: %s", async (dayCount, isExpectedToExist) => {
  deleteRow(database, "photo", photo.id, getDaysAgo(dayCount));
  await purgeExpiredRows(account);
  expect(hasFile(photo.originalPath)).toBe(isExpectedToExist);
});

test("opening the account purges expired photos", async () => {
  deleteRow(database, "photo", photo.id, getDaysAgo(31));
  await openAccount(account.accountId, account.services);
  expect(hasFile(photo.originalPath)).toBe(false);
});

test("a purge removes the edited copy and every rendition", async () => {
  await account.mediaStorage.prepareRenditions(photo);
  await account.fileSystem.copy(
    account.mediaStorage.getUri(photo.originalPath),
    account.mediaStorage.getUri("edits/edit-1.jpg"),
  );
  const editedPhoto = updateRow(database, "photo", photo.id, {
    editId: "edit-1",
    editedPath: "edits/edit-1.jpg",
  });
  await account.mediaStorage.prepareRenditions(editedPhoto);
  deleteRow(database, "photo", photo.id);
  await purgeAllDeletedRows(account);
  const directories = ["edits/", "renditions/medium/", "renditions/thumbnail/"];
  expect(
    directories.flatMap((path) => account.fileSystem.listFiles(account.mediaStorage.getUri(path))),
  ).toEqual([]);
});

test("a purged photo's number is not reused", async () => {
  deleteRow(database, "photo", photo.id);
  await purgeAllDeletedRows(account);
  expect(insertPhoto(database, { itemId: item.id, description: "Label" }).name).toBe(
    "Carton_Label_03",
  );
});

test("a purged photo's coordinates are erased", async () => {
  deleteRow(database, "photo", photo.id);
  await purgeAllDeletedRows(account);
  expect(getPhoto(database, photo.id)).toMatchObject({ latitude: null, longitude: null });
});

test("a purged report leaves no row and no file", async () => {
  deleteRow(database, "report", report.id);
  await purgeAllDeletedRows(account);
  expect(getRow(database, "report", report.id)).toBeUndefined();
  expect(getPhoto(database, photo.id)).toBeUndefined();
  expect(account.fileSystem.listFiles(account.mediaStorage.getUri("originals/"))).toEqual([]);
});

test("a purged note takes its attachments' files", async () => {
  const note = insertRow(database, "note", { updatedAt: 1, deletedAt: getDaysAgo(31) });
  const originalPath = await writeFile("originals/manual.pdf");
  insertRow(database, "attachment", { noteId: note.id, kind: "pdf", name: "Manual", originalPath });
  await purgeExpiredRows(account);
  expect(hasFile(originalPath)).toBe(false);
});

test("the next start removes the files that a killed purge left", async () => {
  deleteRow(database, "photo", photo.id);
  markRowsPurged(database, Date.now());
  await purgeExpiredRows(account);
  expect(hasFile(photo.originalPath)).toBe(false);
});

test("a failed removal keeps the report's rows for the next attempt", async () => {
  deleteRow(database, "report", report.id);
  jest.spyOn(account.fileSystem, "remove").mockImplementationOnce(() => {
    throw new Error("I/O error");
  });
  await expect(purgeAllDeletedRows(account)).rejects.toThrow("I/O error");
  await purgeExpiredRows(account);
  expect(hasFile(photo.originalPath)).toBe(false);
});

describe("a live file is never removed", () => {
  test("beside a purged photo", async () => {
    deleteRow(database, "photo", photo.id);
    await purgeAllDeletedRows(account);
    expect(hasFile(otherPhoto.originalPath)).toBe(true);
  });

  test("in a purged item", async () => {
    deleteItem(database, item.id);
    restoreRow(database, "photo", photo.id);
    await purgeAllDeletedRows(account);
    expect(hasFile(photo.originalPath)).toBe(true);
    expect(listItems(database, report.id)).toHaveLength(1);
  });

  test("when its row is purged but no longer deleted", async () => {
    updateRow(database, "photo", photo.id, { purgedAt: 1 });
    await removePurgedFiles(account);
    expect(hasFile(photo.originalPath)).toBe(true);
  });

  test("when it has no row yet, as during a capture", async () => {
    const path = await writeFile("originals/pending.jpg");
    await purgeAllDeletedRows(account);
    expect(hasFile(path)).toBe(true);
  });
});

describe("in an enrolled report", () => {
  test("the phone purges nothing by itself", async () => {
    deleteRow(database, "photo", photo.id, getDaysAgo(90));
    enrolReport();
    await purgeAllDeletedRows(account);
    expect(getPhoto(database, photo.id).purgedAt).toBeNull();
    expect(hasFile(photo.originalPath)).toBe(true);
  });

  test("the files of a row that the server purged are removed", async () => {
    updateRow(database, "photo", photo.id, { deletedAt: 1, purgedAt: 2 });
    enrolReport();
    await removePurgedFiles(account);
    expect(hasFile(photo.originalPath)).toBe(false);
  });
});
