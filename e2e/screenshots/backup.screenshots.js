import { MUG_REPORT, TOWEL_REPORT } from "../../dev/seed/sampleReports";
import { refuseUploads, takeOverAccount, waitForBackupText } from "../support/backup";
import { test } from "../support/fixtures";
import { openGallery } from "../support/gallery";

const LONG_TITLE = "Bộ bàn ghế ăn gỗ sồi sáu món, kiểm hàng trước khi xuất, lô thứ hai tháng mười";

test("backup", async ({ openPhone }) => {
  const reports = [MUG_REPORT, { ...TOWEL_REPORT, title: LONG_TITLE }];
  const phone = await openPhone({ plan: "pro", reports });
  const { t } = phone;
  const tapText = (key) => phone.getText(t(key)).last().click();

  await phone.setOffline(true);
  await phone.openTab("settings");
  await tapText("backup.quality");
  await phone.saveScreenshot("backup/quality");
  await tapText("backup.qualities.medium");
  await tapText("backup.backUpNow");
  await phone.saveScreenshot("backup/first");
  await phone.tap(t("backup.first.confirm"));
  await phone.saveScreenshot("backup/settings-queued");
  await phone.openTab("reports");
  await openGallery(phone, MUG_REPORT.title);
  await phone.saveScreenshot("backup/gallery-queued");
  await phone.tap(t("common.back"));
  await phone.tap(t("common.back"));
  await phone.openTab("settings");
  await tapText("backup.manage");
  await phone.saveScreenshot("backup/queued");

  await refuseUploads(phone, "storage_quota_exceeded");
  await phone.setOffline(false);
  await waitForBackupText(phone, "phases.failed");
  await phone.saveScreenshot("backup/refused");
  await phone.page.unrouteAll();
  await phone.tap(t("backup.backUpNow"));
  await waitForBackupText(phone, "phases.complete");
  await phone.saveScreenshot("backup/complete");
  await tapText("backup.deleting.action");
  await waitForBackupText(phone, "deleting.title");
  await phone.saveScreenshot("backup/delete");

  const newPhone = await openPhone({ account: phone.account, isSignedIn: false });
  await takeOverAccount(newPhone, phone.account);
  await waitForBackupText(newPhone, "offer.title");
  await newPhone.saveScreenshot("backup/restore-offer");
  await newPhone.page.route("**/media/**", () => {});
  await newPhone.tap(t("backup.restore"));
  await newPhone.getText(MUG_REPORT.title).waitFor();
  await newPhone.saveScreenshot("backup/restoring");
  await newPhone.openTab("settings");
  await newPhone.getText(t("backup.manage")).last().click();
  await newPhone.getText(t("backup.deleting.action")).click();
  await waitForBackupText(newPhone, "deleting.missingData.title");
  await newPhone.saveScreenshot("backup/delete-before-download");
});
