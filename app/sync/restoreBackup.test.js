import { Buffer } from "node:buffer";
import { SAMPLE_REPORTS } from "../../dev/seed/sampleReports";
import { insertReports } from "../../dev/seed/seedReports";
import {
  backUp,
  createReportWithItem,
  getFileMd5,
  getImageWidth,
  getPhotoRow,
  getSyncedRows,
  restore,
  setUpSyncTests,
  waitFor,
  waitUntilSynced,
} from "../../dev/testing/sync/syncHelpers";
import { getAccountSettings, updateAccountSettings } from "../database/accountSettings";
import { getAttachment, listAttachments } from "../database/attachments";
import { confirmResult, getReportStatus, saveSampling, saveSignature } from "../database/findings";
import { getNote, saveNote } from "../database/notes";
import { setPhotoName } from "../database/photos";
import { getReport, listReports, updateReport } from "../database/reports";
import { createEdit, rotateEdit } from "../domain/editGeometry";
import { attachFiles } from "../media/attachFiles";
import { saveCompanyLogo } from "../media/saveCompanyLogo";
import { savePhotoEdit } from "../media/savePhotoEdit";

const { openPhone, openPhoneWithPhoto, restoreOntoNewPhone, setPlan } = setUpSyncTests();

const listTitles = (phone) => listReports(phone.database).map((report) => report.title);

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

  test("fills in the settings after Pro has lapsed, on a phone with settings of its own", async () => {
    const { phone } = await openPhoneWithPhoto();
    updateAccountSettings(phone.database, { companyName: "Song Be QC" });
    await backUp(phone);
    await setPlan(phone, "free");
    const newPhone = await openPhone({ account: phone.account, plan: "free" });
    updateAccountSettings(newPhone.database, { cloudQuality: "medium" });
    await newPhone.engine.restore();
    await waitFor(() => expect(newPhone.status.scopes[phone.accountId].lastSyncedAt).toBeTruthy());
    expect(getAccountSettings(newPhone.database).companyName).toBe("Song Be QC");
  });

  test("brings back the company logo", async () => {
    const { phone, photo } = await openPhoneWithPhoto();
    await saveCompanyLogo(phone, phone.mediaStorage.getUri(photo.originalPath));
    await backUp(phone);
    const newPhone = await restoreOntoNewPhone(phone);
    const { logoAttachmentId } = getAccountSettings(newPhone.database);
    const { originalPath } = getAttachment(newPhone.database, logoAttachmentId);
    expect(originalPath).not.toBeNull();
    expect(getFileMd5(newPhone, originalPath)).toBe(getFileMd5(phone, originalPath));
  });

  test("brings back the confirmed result with valid signatures", async () => {
    const { phone, item } = await openPhoneWithPhoto();
    const { reportId } = item;
    const aql = { critical: 0, major: 2.5, minor: 4 };
    saveSampling(phone.database, reportId, { lotSize: 1200, level: "II", aql });
    await backUp(phone);
    confirmResult(phone.database, reportId, "pass");
    const signature = { name: "Nguyễn Thị Hà", strokes: [[[10.5, 20]]] };
    saveSignature(phone.database, reportId, "inspector", signature);
    saveSignature(phone.database, reportId, "factory", signature);
    await waitUntilSynced(phone);
    const newPhone = await restoreOntoNewPhone(phone);
    expect(getReportStatus(newPhone.database, reportId)).toMatchObject({
      result: "pass",
      signatures: { inspector: signature, factory: signature },
    });
  });

  test("brings back every field of the sample reports", async () => {
    const phone = await openPhone();
    const reports = await insertReports(phone, SAMPLE_REPORTS);
    await backUp(phone);
    const newPhone = await restoreOntoNewPhone(phone);
    for (const { id } of reports) {
      expect(getSyncedRows(newPhone, id)).toEqual(getSyncedRows(phone, id));
    }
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

  test("replaces a file that is missing on disk", async () => {
    const { phone, photo } = await openPhoneWithPhoto();
    const md5 = getFileMd5(phone, photo.originalPath);
    await backUp(phone);
    phone.fileSystem.remove(phone.mediaStorage.getUri(photo.originalPath));
    await restore(phone);
    expect(getFileMd5(phone, photo.originalPath)).toBe(md5);
  });
});
