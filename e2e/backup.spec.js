import { CHAIR_REPORT } from "../dev/seed/sampleReports";
import { foregroundApp } from "./support/accountSteps";
import {
  backUp,
  refuseUploads,
  startBackup,
  takeOverAccount,
  waitForBackupText,
} from "./support/backup";
import { readWordFile } from "./support/exportedFiles";
import { expect, test } from "./support/fixtures";
import { createPhotos, getTiles, openGallery } from "./support/gallery";
import { apiUrl } from "./support/servers";

const REPORT = { title: "Lot A", items: [{ name: "Carton", photos: createPhotos(2) }] };

async function listSyncStates(phone) {
  return (await phone.queryDatabase("select sync_state from photos")).map((row) => row.sync_state);
}

async function exportWordFile(phone, title) {
  await phone.openTab("reports");
  await phone.openReport(title);
  await phone.tap(/^Export,/);
  await phone.tap("Generate");
  return readWordFile((await phone.receiveSharedFile(() => phone.tap("Share"))).bytes);
}

test("acceptance 9: a backup started offline queues its photos and syncs them on reconnecting", async ({
  openPhone,
}) => {
  const phone = await openPhone({ plan: "pro", reports: [REPORT] });
  await phone.setOffline(true);
  await startBackup(phone);
  await expect(phone.getText("0 of 2 photos · 2 queued")).toBeVisible();
  await phone.openTab("reports");
  await openGallery(phone, REPORT.title);
  await expect(getTiles(phone).getByText("Queued")).toHaveCount(2);

  await phone.setOffline(false);
  await expect(getTiles(phone).getByLabel("Synced", { exact: true })).toHaveCount(2);
  expect(await listSyncStates(phone)).toEqual(["synced", "synced"]);
});

test("a restore onto an empty phone exports the same report as the original", async ({
  openPhone,
}) => {
  const phone = await openPhone({ plan: "pro", reports: [CHAIR_REPORT] });
  await phone.openTab("settings");
  await phone.getText("Photo quality").click();
  await phone.getText("Original").click();
  await backUp(phone);
  const originalDocument = await exportWordFile(phone, CHAIR_REPORT.title);

  const newPhone = await openPhone({ account: phone.account, isSignedIn: false });
  await takeOverAccount(newPhone, phone.account);
  await newPhone.tap("Restore");
  await waitForBackupText(newPhone, "badge.backedUp");
  const restoredDocument = await exportWordFile(newPhone, CHAIR_REPORT.title);

  expect(originalDocument.photos.length).toBeGreaterThan(0);
  expect(restoredDocument.text).toBe(originalDocument.text);
  expect(restoredDocument.images).toEqual(originalDocument.images);
});

test("unsent photos survive a takeover and upload at the next sign-in", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "pro", reports: [REPORT] });
  await phone.setOffline(true);
  await startBackup(phone);
  const otherPhone = await openPhone({ account: phone.account, isSignedIn: false });
  await takeOverAccount(otherPhone, phone.account);
  await otherPhone.openTab("settings");

  await phone.setOffline(false);
  await expect(phone.page.getByText("Signed out: account used on another device")).toBeVisible();
  await takeOverAccount(phone, phone.account);
  await waitForBackupText(phone, "badge.backedUp");
  expect(await listSyncStates(phone)).toEqual(["synced", "synced"]);
});

test("a failed upload offers Retry", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "pro", reports: [REPORT] });
  await refuseUploads(phone, "storage_quota_exceeded");
  await startBackup(phone);
  await phone.openTab("reports");
  await expect(phone.getButton("Failed · Retry")).toBeVisible();

  await phone.page.unrouteAll();
  await phone.tap("Failed · Retry");
  await waitForBackupText(phone, "badge.backedUp");
});

test("deleting the cloud copy keeps the report on the phone", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "pro", reports: [REPORT] });
  await backUp(phone);
  await phone.getText("Manage backup").click();
  await phone.getText("Delete cloud copy").click();
  await phone.tap("Delete");
  await waitForBackupText(phone, "phases.none");
  expect(await listSyncStates(phone)).toEqual(["local", "local"]);
});

test("no request carries report data until the user picks a cloud feature", async ({
  openPhone,
}) => {
  const phone = await openPhone({ plan: "pro", reports: [REPORT], isSignedIn: false });
  const requestPaths = new Set();
  phone.page.on("request", (request) => {
    if (request.url().startsWith(apiUrl)) requestPaths.add(request.url().slice(apiUrl.length));
  });
  await phone.signIn(phone.account);
  await exportWordFile(phone, REPORT.title);
  await foregroundApp(phone);
  await phone.restart();
  await phone.openTab("settings");
  expect(requestPaths).toEqual(new Set(["/auth/login", "/account"]));
});
