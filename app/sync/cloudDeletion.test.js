import { setTimeout as delay } from "node:timers/promises";
import {
  backUp,
  ENGINE_REACTION_MS,
  getFileMd5,
  getPhotoRow,
  restore,
  setUpSyncTests,
  takePhoto,
  waitFor,
  waitUntilSynced,
} from "../../dev/testing/sync/syncHelpers";
import { updateAccountSettings } from "../database/accountSettings";
import { deletePhotos } from "../database/photos";
import { deleteReport, getReport } from "../database/reports";

const { openPhone, openPhoneWithPhoto, restoreOntoNewPhone } = setUpSyncTests();

async function restoreAtMediumQuality() {
  const { phone, photo } = await openPhoneWithPhoto({ cloudQuality: "original", width: 2400 });
  await backUp(phone);
  const newPhone = await openPhone({ account: phone.account });
  updateAccountSettings(newPhone.database, { cloudQuality: "medium" });
  await restore(newPhone);
  return { phone, newPhone, photo };
}

describe("emptying Recently deleted", () => {
  test("keeps a photo that is deleted while the purge is on its way", async () => {
    const { phone, item, photo } = await openPhoneWithPhoto();
    const laterPhoto = await takePhoto(phone, item);
    await backUp(phone);
    deletePhotos(phone.database, [photo.id]);
    const purge = phone.engine.purgeDeleted([photo.reportId]);
    deletePhotos(phone.database, [laterPhoto.id]);
    await purge;
    expect(getFileMd5(phone, laterPhoto.originalPath)).not.toBeNull();
  });

  test("removes the deleted photo's file and no other", async () => {
    const { phone, item, photo } = await openPhoneWithPhoto();
    const keptPhoto = await takePhoto(phone, item);
    await backUp(phone);
    deletePhotos(phone.database, [photo.id]);
    await phone.engine.purgeDeleted([photo.reportId]);
    expect(getFileMd5(phone, photo.originalPath)).toBeNull();
    expect(getFileMd5(phone, keptPhoto.originalPath)).not.toBeNull();
  });

  test("removes the files of a deleted report", async () => {
    const { phone, photo } = await openPhoneWithPhoto();
    await backUp(phone);
    deleteReport(phone.database, photo.reportId);
    await phone.engine.purgeDeleted([photo.reportId]);
    await waitUntilSynced(phone);
    expect(getFileMd5(phone, photo.originalPath)).toBeNull();
  });

  test("on another phone does not take a photo that this phone never sent", async () => {
    const { phone, item } = await openPhoneWithPhoto();
    await backUp(phone);
    const otherPhone = await openPhone({ account: phone.account });
    const unsentPhoto = await takePhoto(phone, item);
    await waitFor(() => expect(phone.isUnauthorized).toBe(true));
    await restore(otherPhone);
    deleteReport(otherPhone.database, item.reportId);
    await otherPhone.engine.purgeDeleted([item.reportId]);

    await phone.signIn();
    await phone.engine.syncScope(item.reportId);
    expect(getFileMd5(phone, unsentPhoto.originalPath)).not.toBeNull();
    expect(getReport(phone.database, item.reportId).deletedAt).toBeNull();
  });
});

describe("deleting the cloud copy", () => {
  test("keeps the local copy and ends the backup", async () => {
    const { phone, photo } = await openPhoneWithPhoto();
    await backUp(phone);
    await phone.engine.deleteCloudCopy();
    await delay(ENGINE_REACTION_MS);
    expect(await phone.engine.listRestorableScopes()).toEqual([]);
    expect(getPhotoRow(phone, photo)).toMatchObject({ cloudId: null, syncState: "local" });
    expect(getFileMd5(phone, photo.originalPath)).not.toBeNull();
  });

  test("is known to lose data only on a phone that has not restored", async () => {
    const { phone } = await openPhoneWithPhoto();
    await backUp(phone);
    const newPhone = await openPhone({ account: phone.account });
    expect(await newPhone.engine.findCloudOnlyData()).toBe("missingData");
    await restore(newPhone);
    expect(await newPhone.engine.findCloudOnlyData()).toBeNull();
  });

  test("is known to lose a photo whose download has not finished", async () => {
    const { phone, photo } = await openPhoneWithPhoto();
    await backUp(phone);
    const newPhone = await openPhone({ account: phone.account });
    newPhone.interceptRequest = (request, send) =>
      request.url.includes("/media/") ? Promise.reject(new Error("Dropped")) : send();
    await newPhone.engine.restore();
    await waitFor(() => expect(newPhone.status.scopes[photo.reportId].failedCount).toBe(1));
    expect(await newPhone.engine.findCloudOnlyData()).toBe("missingData");
  });

  test("is known to lose a photo whose file is missing on disk", async () => {
    const { phone, photo } = await openPhoneWithPhoto();
    await backUp(phone);
    phone.fileSystem.remove(phone.mediaStorage.getUri(photo.originalPath));
    expect(await phone.engine.findCloudOnlyData()).toBe("missingData");
  });

  test("is known to lose the full size after a restore at a lower quality", async () => {
    const { newPhone } = await restoreAtMediumQuality();
    expect(await newPhone.engine.findCloudOnlyData()).toBe("largerPhotos");
  });

  test("loses nothing once a restore at Original has replaced the reduced copies", async () => {
    const { phone, newPhone, photo } = await restoreAtMediumQuality();
    updateAccountSettings(newPhone.database, { cloudQuality: "original" });
    await restore(newPhone);
    expect(await newPhone.engine.findCloudOnlyData()).toBeNull();
    expect(getFileMd5(newPhone, photo.originalPath)).toBe(getFileMd5(phone, photo.originalPath));
  });

  test("is not undone by the account's previous phone", async () => {
    const { phone } = await openPhoneWithPhoto();
    await backUp(phone);
    await (await restoreOntoNewPhone(phone)).engine.deleteCloudCopy();
    await phone.signIn();
    await waitFor(() => expect(phone.status.scopes).toEqual({}));
    expect(await phone.engine.listRestorableScopes()).toEqual([]);
  });

  test("lets the previous phone add its photos to a new cloud copy", async () => {
    const { phone, item } = await openPhoneWithPhoto();
    await backUp(phone);
    const otherPhone = await restoreOntoNewPhone(phone);
    await phone.signIn();
    const photo = await takePhoto(phone, item);
    await waitUntilSynced(phone);
    await otherPhone.signIn();
    await otherPhone.engine.deleteCloudCopy();
    await backUp(otherPhone);

    await phone.signIn();
    await waitUntilSynced(phone);
    const newPhone = await restoreOntoNewPhone(phone);
    expect(getFileMd5(newPhone, photo.originalPath)).toBe(getFileMd5(phone, photo.originalPath));
  });
});
