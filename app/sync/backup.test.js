import { setTimeout as delay } from "node:timers/promises";
import {
  backUp,
  createReportWithItem,
  ENGINE_REACTION_MS,
  getFileMd5,
  getImageWidth,
  getPhotoRow,
  restore,
  setUpSyncTests,
  takePhoto,
  waitFor,
  waitUntilSynced,
} from "../../dev/testing/sync/syncHelpers";
import { updateAccountSettings } from "../database/accountSettings";
import { createItem, deleteItem } from "../database/items";
import { saveNote } from "../database/notes";
import { countRecentlyDeleted } from "../database/recentlyDeleted";
import { listReports } from "../database/reports";
import { purgeAllDeletedRows } from "../media/purgeDeleted";

const { openPhone, openPhoneWithPhoto, restoreOntoNewPhone, setPlan } = setUpSyncTests();

const listTitles = (phone) => listReports(phone.database).map((report) => report.title);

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
