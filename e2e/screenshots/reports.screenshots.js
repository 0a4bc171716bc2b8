import { CHAIR_REPORT, SAMPLE_REPORTS } from "../../dev/seed/sampleReports";
import { expect, test } from "../support/fixtures";

const LONG_NAME =
  "Ghế ăn gỗ sồi tự nhiên có tay vịn, đệm bọc vải màu xám nhạt, lô hàng xuất tháng 1";

test("the first report", async ({ openPhone }) => {
  const phone = await openPhone();
  const { page, t } = phone;
  await phone.setOffline(true);
  await phone.saveScreenshot("reports/empty-offline");
  await phone.tap(t("reports.newReport"));
  await phone.tap(t("reports.create"));
  await phone.saveScreenshot("reports/form-invalid");
  await phone.getText(t("reports.source.blank")).click();
  await phone.saveScreenshot("reports/form-sources");
  await page.getByRole("dialog").getByText(t("reports.source.blank")).click();
  await page.getByLabel(t("reports.fields.title"), { exact: true }).fill(LONG_NAME);
  await phone.tap(t("common.close"));
  await phone.saveScreenshot("reports/form-discard");
  await phone.tap(t("common.keepEditing"));
  await phone.tap(t("reports.create"));
  await phone.saveScreenshot("reports/report-empty");
  await phone.tap(t("reports.item.add"));
  await page.getByLabel(t("reports.item.name")).fill(LONG_NAME.slice(0, 80));
  await phone.saveScreenshot("reports/item-name");
  await phone.tap(t("common.add"));
  await phone.tap(t("common.back"));
  await phone.saveScreenshot("reports/list-long-title");
});

test("a day's reports", async ({ openPhone }) => {
  const phone = await openPhone({ plan: "pro", reports: SAMPLE_REPORTS });
  const { t } = phone;
  await expect(phone.page.getByTestId("report-card").last().locator("img")).toHaveCount(3);
  await phone.saveScreenshot("reports/list");
  await phone.openReport(CHAIR_REPORT.title);
  await phone.saveScreenshot("reports/report");
  await phone.tap(t("reports.editDetails"));
  await phone.getText(t("reports.fields.cartonCount")).scrollIntoViewIfNeeded();
  await phone.saveScreenshot("reports/form-details");
  await phone.tap(t("common.close"));
  await phone.getText("Workmanship").click({ delay: 700 });
  await phone.saveScreenshot("reports/item-menu");
  await phone.tap(t("reports.item.delete"));
  await phone.saveScreenshot("reports/item-delete");
  await phone.tap(t("common.cancel"));
  await phone.tap(t("common.more"));
  await phone.saveScreenshot("reports/menu");
  await phone.getText(t("reports.duplicate")).click();
  await phone.saveScreenshot("reports/duplicate");
  await phone.page
    .getByRole("button", { name: t("common.close") })
    .click({ position: { x: 8, y: 8 } });
  await phone.tap(t("common.more"));
  await phone.tap(t("reports.delete"));
  await phone.saveScreenshot("reports/deleted");
  await phone.tap(t("reports.newReport"));
  await phone.saveScreenshot("reports/form-suggestions");
  await phone.getText(t("reports.source.blank")).click();
  await phone.getText(t("reports.source.earlier")).click();
  await phone.saveScreenshot("reports/form-earlier-reports");
});
