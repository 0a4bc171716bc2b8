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
import { deletePhotos } from "../database/photos";
import { deleteReport } from "../database/reports";

const { openPhone, openPhoneWithPhoto, restoreOntoNewPhone } = setUpSyncTests();

describe("emptying Recently deleted", () => {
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
    expect(await newPhone.engine.hasCloudOnlyData()).toBe(true);
    await restore(newPhone);
    expect(await newPhone.engine.hasCloudOnlyData()).toBe(false);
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
