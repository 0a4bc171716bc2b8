import { Buffer } from "node:buffer";
import { setTimeout as delay } from "node:timers/promises";
import sharp from "sharp";
import {
  backUp,
  createReportWithItem,
  ENGINE_REACTION_MS,
  getFileMd5,
  getPhotoRow,
  getSyncedRows,
  restore,
  setUpSyncTests,
  takePhoto,
  waitFor,
  waitUntilSynced,
} from "../../dev/testing/sync/syncHelpers";
import { getAccountSettings, updateAccountSettings } from "../database/accountSettings";
import { listAttachments } from "../database/attachments";
import { createItem, deleteItem } from "../database/items";
import { getNote, saveNote } from "../database/notes";
import { setPhotoName } from "../database/photos";
import { countRecentlyDeleted } from "../database/recentlyDeleted";
import { getReport, listReports, updateReport } from "../database/reports";
import { createEdit, rotateEdit } from "../domain/editGeometry";
import { attachFiles } from "../media/attachFiles";
import { purgeAllDeletedRows } from "../media/purgeDeleted";
import { savePhotoEdit } from "../media/savePhotoEdit";

const { openPhone, openPhoneWithPhoto, restoreOntoNewPhone, setPlan } = setUpSyncTests();

const listTitles = (phone) => listReports(phone.database).map((report) => report.title);

async function getImageWidth(phone, path) {
  const bytes = await phone.fileSystem.readBytes(phone.mediaStorage.getUri(path));
  return (await sharp(bytes).metadata()).width;
}

describe("backup", () => {
  test("sends no request until the user picks a cloud feature", async () => {
    const { phone } = await openPhoneWithPhoto();
    saveNote(phone.database, phone.database.createId(), { title: "Private" });
    phone.restart();
    phone.engine.retry();
    await delay(ENGINE_REACTION_MS);
    expect(phone.requests).toEqual([]);
  });

  test("queues photos while offline and sends them when the network returns", async () => {
    const { phone, photo } = await openPhoneWithPhoto();
    phone.setConditions({ isOnline: false });
    phone.engine.backUpNow();
    await waitFor(() => expect(phone.status.scopes[photo.reportId].state).toBe("queued"));

    phone.setConditions({ isOnline: true });
    await waitUntilSynced(phone);
    expect(getPhotoRow(phone, photo).syncState).toBe("synced");
  });

  test("records when it completed", async () => {
    const { phone } = await openPhoneWithPhoto();
    const startedAt = Date.now();
    await backUp(phone);
    await waitFor(() => expect(phone.status.backupState.isRequested).toBe(false));
    expect(phone.status.backupState.lastCompletedAt).toBeGreaterThanOrEqual(startedAt);
  });

  test("includes a report that is created afterwards", async () => {
    const { phone } = await openPhoneWithPhoto();
    await backUp(phone);
    createReportWithItem(phone, "Lot B");
    await waitUntilSynced(phone);
    expect(listTitles(await restoreOntoNewPhone(phone))).toEqual(["Lot B", "Lot A"]);
  });

  test("sends nothing with the switch off until the next Back up now", async () => {
    const { phone, item } = await openPhoneWithPhoto();
    await backUp(phone);
    phone.engine.setAutomaticBackup(false);
    await delay(ENGINE_REACTION_MS);
    phone.requests.length = 0;
    const photo = await takePhoto(phone, item);
    createReportWithItem(phone, "Lot B");
    await waitFor(() => expect(phone.status.scopes[item.reportId].state).toBe("paused"));
    expect(phone.requests).toEqual([]);

    await backUp(phone);
    expect(getPhotoRow(phone, photo).cloudId).not.toBeNull();
    expect(phone.status.backupState.isAutomatic).toBe(false);
  });

  test("pauses with its queue when Pro lapses, and resumes on renewal", async () => {
    const { phone, item } = await openPhoneWithPhoto();
    await backUp(phone);
    await setPlan(phone, "free");
    const photo = await takePhoto(phone, item);
    await waitFor(() => expect(phone.status.scopes[item.reportId].state).toBe("paused"));

    phone.setConditions({ isPro: false });
    await setPlan(phone, "pro");
    phone.setConditions({ isPro: true });
    await waitUntilSynced(phone);
    expect(getPhotoRow(phone, photo).cloudId).not.toBeNull();
  });

  test("keeps unsent photos through a takeover and sends them at the next sign-in", async () => {
    const { phone, item } = await openPhoneWithPhoto();
    await backUp(phone);
    const otherPhone = await openPhone({ account: phone.account });
    const photo = await takePhoto(phone, item);
    await waitFor(() => expect(phone.isUnauthorized).toBe(true));

    await phone.signIn();
    await waitUntilSynced(phone);
    await otherPhone.signIn();
    await restore(otherPhone);
    expect(getFileMd5(otherPhone, photo.originalPath)).toBe(getFileMd5(phone, photo.originalPath));
  });

  test("uploads a reduced copy and leaves the original unchanged", async () => {
    const { phone, photo } = await openPhoneWithPhoto({ cloudQuality: "medium", width: 2400 });
    await backUp(phone);
    const newPhone = await openPhone({ account: phone.account });
    updateAccountSettings(newPhone.database, { cloudQuality: "original" });
    await restore(newPhone);
    expect(await getImageWidth(newPhone, photo.originalPath)).toBe(1280);
    expect(await getImageWidth(phone, photo.originalPath)).toBe(2400);
  });

  test("does not bring back what was emptied from Recently deleted before it", async () => {
    const { phone, item } = await openPhoneWithPhoto();
    createItem(phone.database, item.reportId, { name: "Chair" });
    deleteItem(phone.database, item.id);
    await purgeAllDeletedRows(phone);
    await backUp(phone);
    expect(countRecentlyDeleted(phone.database)).toBe(0);
  });
});

describe("restore", () => {
  test("brings back the same rows, originals and edited copies", async () => {
    const { phone, photo } = await openPhoneWithPhoto();
    const { editedPath } = await savePhotoEdit(phone, photo, rotateEdit(createEdit(photo)));
    await backUp(phone);
    const newPhone = await restoreOntoNewPhone(phone);
    expect(getSyncedRows(newPhone, photo.reportId)).toEqual(getSyncedRows(phone, photo.reportId));
    for (const path of [photo.originalPath, editedPath]) {
      expect(getFileMd5(newPhone, path)).toBe(getFileMd5(phone, path));
    }
  });

  test("brings back notes with their attachments", async () => {
    const phone = await openPhone();
    const noteId = phone.database.createId();
    const sourceUri = `${phone.fileSystem.cacheDirectoryUri}spec.pdf`;
    await phone.fileSystem.writeBytes(sourceUri, Buffer.from("%PDF-1.7 spec"));
    saveNote(phone.database, noteId, { title: "Specs" });
    await attachFiles(phone, noteId, [{ sourceUri, kind: "pdf", name: "Spec" }]);
    await backUp(phone);

    const newPhone = await restoreOntoNewPhone(phone);
    const [{ originalPath }] = listAttachments(newPhone.database, noteId);
    expect(getNote(newPhone.database, noteId).title).toBe("Specs");
    expect(getFileMd5(newPhone, originalPath)).toBe(getFileMd5(phone, originalPath));
  });

  test("keeps the settings chosen on the new phone and fills in the others", async () => {
    const { phone, photo } = await openPhoneWithPhoto({ width: 2400 });
    updateAccountSettings(phone.database, { companyName: "Song Be QC" });
    await backUp(phone);
    const newPhone = await openPhone({ account: phone.account });
    updateAccountSettings(newPhone.database, { cloudQuality: "medium" });
    await restore(newPhone);
    expect(getAccountSettings(newPhone.database).companyName).toBe("Song Be QC");
    expect(await getImageWidth(newPhone, photo.originalPath)).toBe(1280);
  });

  test("merges by id onto a phone that has data", async () => {
    const { phone, photo } = await openPhoneWithPhoto();
    await backUp(phone);
    const otherPhone = await restoreOntoNewPhone(phone);
    setPhotoName(otherPhone.database, photo.id, "Renamed");
    createReportWithItem(otherPhone, "Lot B");
    await backUp(otherPhone);
    updateReport(phone.database, photo.reportId, { client: "Northfield" });

    await phone.signIn();
    await restore(phone);
    expect(listTitles(phone)).toEqual(["Lot B", "Lot A"]);
    expect(getPhotoRow(phone, photo).name).toBe("Renamed");
    expect(getReport(phone.database, photo.reportId).client).toBe("Northfield");
  });

  test("does not upload the phone's local reports", async () => {
    const { phone } = await openPhoneWithPhoto();
    await backUp(phone);
    const otherPhone = await openPhone({ account: phone.account });
    const { reportId } = createReportWithItem(otherPhone, "Private");
    await restore(otherPhone);
    expect(otherPhone.status.scopes[reportId]).toBeUndefined();
  });

  test("resumes after a restart", async () => {
    const { phone, photo } = await openPhoneWithPhoto();
    await backUp(phone);
    const newPhone = await openPhone({ account: phone.account });
    await newPhone.engine.restore();
    newPhone.restart();
    await waitUntilSynced(newPhone);
    expect(getFileMd5(newPhone, photo.originalPath)).toBe(getFileMd5(phone, photo.originalPath));
  });

  test("works after Pro has lapsed", async () => {
    const { phone, photo } = await openPhoneWithPhoto();
    await backUp(phone);
    await setPlan(phone, "free");
    const newPhone = await openPhone({ account: phone.account, plan: "free" });
    await restore(newPhone);
    expect(getFileMd5(newPhone, photo.originalPath)).toBe(getFileMd5(phone, photo.originalPath));
  });

  test("replaces a file that is gone from the disk", async () => {
    const { phone, photo } = await openPhoneWithPhoto();
    const md5 = getFileMd5(phone, photo.originalPath);
    await backUp(phone);
    phone.fileSystem.remove(phone.mediaStorage.getUri(photo.originalPath));
    await restore(phone);
    expect(getFileMd5(phone, photo.originalPath)).toBe(md5);
  });
});
