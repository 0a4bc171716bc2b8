import { CHAIR_REPORT } from "../../dev/seed/sampleReports";
import { test } from "../support/fixtures";

async function openExport(openPhone, report) {
  const phone = await openPhone({ plan: "pro", reports: [report] });
  await phone.openReport(report.title);
  await phone.getText(phone.t("reports.shortcuts.export")).click();
  return phone;
}

test("settings and results", async ({ openPhone }) => {
  const phone = await openExport(openPhone, CHAIR_REPORT);
  const { page, t } = phone;
  const closeSheet = () => phone.getButton(t("common.close")).click({ position: { x: 10, y: 10 } });
  await phone.saveScreenshot("export/word");
  await phone.tap(t("exporting.history"));
  await phone.saveScreenshot("export/history-empty");
  await closeSheet();
  await page.getByRole("radio", { name: "Excel" }).click();
  await page.getByRole("radio", { name: t("exporting.layouts.defectSummary") }).click();
  await phone.saveScreenshot("export/excel");
  await phone.tap(t("exporting.zip"));
  await phone.saveScreenshot("export/zip");
  await closeSheet();
  await page.getByRole("radio", { name: "PDF" }).click();
  await phone.setSwitches({ freeBytes: 0 });
  await phone.tap(t("exporting.generate"));
  await phone.getButton(t("common.retry")).waitFor();
  await phone.saveScreenshot("export/disk-full");
  await phone.setSwitches({ freeBytes: 1e10 });
  await phone.tap(t("common.retry"));
  await phone.getButton(t("common.share")).waitFor();
  await phone.saveScreenshot("export/ready");
  await closeSheet();
  await phone.tap(t("exporting.history"));
  await phone.saveScreenshot("export/history");
  await closeSheet();
  await phone.getText(t("exporting.company.title")).click();
  await page.getByLabel(t("exporting.company.name")).fill("Delta Inspection Co.");
  await phone.tap(t("exporting.company.chooseLogo"));
  await phone.getButton(t("exporting.company.removeLogo")).waitFor();
  await page.locator("img[alt=logo]").waitFor();
  await phone.saveScreenshot("export/company");
});

test("progress and skipped photos", async ({ openPhone }) => {
  const photos = Array.from({ length: 86 }, () => ({ description: "Side view" }));
  const items = [
    { name: "Carton", photos: [...photos, { description: "Label", originalPath: null }] },
  ];
  const phone = await openExport(openPhone, { title: "Lot A", items });
  await phone.tap(phone.t("exporting.generate"));
  await phone.saveScreenshot("export/building");
  await phone.getButton(phone.t("common.share")).waitFor({ timeout: 60_000 });
  await phone.saveScreenshot("export/skipped");
});

test("characters that the PDF lacks", async ({ openPhone }) => {
  const phone = await openExport(openPhone, { ...CHAIR_REPORT, factory: "东莞市华美家具有限公司" });
  await phone.page.getByRole("radio", { name: "PDF" }).click();
  await phone.tap(phone.t("exporting.generate"));
  await phone.getButton(phone.t("common.share")).waitFor();
  await phone.saveScreenshot("export/unsupported-characters");
});

test("originals that are too large for Word", async ({ openPhone }) => {
  const photos = [{ description: "Side view", byteSize: 600e6 }];
  const phone = await openExport(openPhone, {
    title: "Lot A",
    items: [{ name: "Carton", photos }],
  });
  await phone.getText(phone.t("exporting.quality")).click();
  await phone.saveScreenshot("export/quality");
});
