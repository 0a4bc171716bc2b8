import { CHAIR_REPORT, MUG_REPORT } from "../../dev/seed/sampleReports";
import { test } from "../support/fixtures";
import {
  addDefects,
  drawSignature,
  getInput,
  getRow,
  openResult,
} from "../support/inspectionActions";

const LONG_NAME =
  "Thùng carton ngoài năm lớp có nẹp góc và đai nhựa cho đơn hàng xuất khẩu châu Âu";

function createSeries(label, unit, specifiedValue, tolerance, values) {
  return {
    label,
    unit,
    specifiedValue,
    lowerTolerance: tolerance,
    upperTolerance: tolerance,
    values,
  };
}

const [carton, ...otherItems] = CHAIR_REPORT.items;
const measurements = [
  createSeries("Length", "cm", 60, 1, [60.4]),
  createSeries("Width", "cm", 48, 1, [47.8, 48.2, 49.4, 48, null]),
  createSeries("Gross weight", "kg", 12.5, 0.5, [13.3]),
  createSeries(LONG_NAME, "mm", 5, 0.25, [null]),
];
const REPORT = {
  ...CHAIR_REPORT,
  result: undefined,
  items: [{ ...carton, measurements }, ...otherItems, { name: LONG_NAME }],
};

const scrollToText = (phone, text) => phone.getText(text).last().scrollIntoViewIfNeeded();

test("AQL calculator", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT, MUG_REPORT] });
  const { t } = phone;
  const lotSizeInput = getInput(phone, t("aql.lotSize"));
  await phone.openTab("aql");
  await phone.saveScreenshot("aql/empty");
  await lotSizeInput.fill("12.5");
  await phone.saveScreenshot("aql/invalid-lot-size");
  await lotSizeInput.fill("90");
  await phone.saveScreenshot("aql/arrow");
  await lotSizeInput.fill("1,200");
  await addDefects(phone, "major", 6);
  await phone.saveScreenshot("aql/fail");
  await getRow(phone, t("aql.notAllowed")).click();
  await phone.saveScreenshot("aql/aql-choice");
  await phone.tap(t("aql.notAllowed"));
  await phone.tap(t("aql.help.title"));
  await phone.saveScreenshot("aql/help");
  await phone.tap(t("common.done"));
  await phone.tap(t("aql.saveToReport"));
  await phone.saveScreenshot("aql/save-to-report");
  await getRow(phone, REPORT.title).click();
  await phone.saveScreenshot("aql/in-report");
  await phone.tap(t("aql.viewDefects"));
  await phone.saveScreenshot("aql/defect-list");
  await getRow(phone, "Scratch").click();
  await phone.saveScreenshot("aql/defect-edit");
});

test("item", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  const { t } = phone;
  await phone.openReport(REPORT.title);
  await phone.getText("Carton").click();
  await phone.saveScreenshot("item/item");
  await getRow(phone, "Width").click();
  const sampleInput = phone.page.getByRole("dialog").getByRole("textbox");
  await sampleInput.fill("49,3");
  await phone.saveScreenshot("item/sample-entry");
  await sampleInput.fill("1,200");
  await phone.tap(t("common.next"));
  await phone.saveScreenshot("item/sample-ambiguous");
  await sampleInput.fill("48");
  await phone.tap(t("item.measurements.edit"));
  await phone.page.getByRole("switch").click();
  await getInput(phone, t("item.measurements.lowerTolerance")).fill("0.5");
  await phone.saveScreenshot("item/specification");
  await phone.tap(t("common.save"));
  await phone.tap(t("common.next"));
  await phone.tap(t("common.done"));
  await scrollToText(phone, "Shipping mark");
  await phone.saveScreenshot("item/shot-list");
  await phone.tap(t("common.edit"));
  await phone.saveScreenshot("item/shot-list-edit");
  await phone.tap(t("common.back"));
  await phone.tap(t("common.back"));
  await phone.getText(LONG_NAME).click();
  await phone.saveScreenshot("item/empty");
  await getRow(phone, t("item.measurements.add")).click();
  await phone.saveScreenshot("item/specification-new");
});

test("result", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  const { t } = phone;
  await openResult(phone, REPORT.title);
  await phone.saveScreenshot("result/pending");
  await phone.tap(t("result.confirm.action"));
  await phone.saveScreenshot("result/confirm");
  await getRow(phone, t("result.confirm.pass")).click();
  await phone.saveScreenshot("result/pass");
  await getRow(phone, t("result.signatures.inspector")).click();
  await drawSignature(phone);
  await phone.saveScreenshot("result/signing");
  await phone.tap(t("result.signatures.save"));
  await scrollToText(phone, t("result.signatures.unsigned"));
  await phone.saveScreenshot("result/signed");
  await phone.tap(t("result.confirm.change"));
  await getRow(phone, t("result.confirm.fail")).click();
  await phone.saveScreenshot("result/clear-signatures");
});

test("photo report", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [{ title: LONG_NAME, items: [{ name: "Carton" }] }] });
  const { t } = phone;
  await openResult(phone, LONG_NAME);
  await phone.saveScreenshot("result/photo-report");
  await getRow(phone, t("aql.viewDefects")).click();
  await phone.saveScreenshot("result/no-defects");
  await phone.tap(t("defects.add"));
  await phone.tap(t("common.save"));
  await phone.saveScreenshot("result/defect-new");
});

test("marking photos", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  const { t } = phone;
  await phone.openReport(REPORT.title);
  await phone.getText("Carton").click();
  await phone.tap("Carton_Front view_01");
  await phone.tap(t("gallery.defect"));
  await phone.saveScreenshot("result/mark-new");
  await phone.page.getByRole("radio", { name: t("defects.mark.existingDefect") }).click();
  await phone.saveScreenshot("result/mark-existing");
});

test("read-only copy", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT] });
  const { t } = phone;
  await phone.queryDatabase(
    "insert into sync_scopes (id, kind, role) select id, 'report', 'formerMember' from reports",
  );
  await openResult(phone, REPORT.title);
  await phone.saveScreenshot("result/read-only");
  await getRow(phone, t("result.sampling")).click();
  await phone.saveScreenshot("result/read-only-aql");
  await phone.tap(t("common.back"));
  await getRow(phone, "Gross weight").click();
  await phone.saveScreenshot("result/read-only-item");
});

test("search", async ({ openPhone }) => {
  const phone = await openPhone({ reports: [REPORT, MUG_REPORT] });
  const searchLabel = phone.t("reports.search");
  await phone.tap(searchLabel);
  await phone.saveScreenshot("search/prompt");
  await getInput(phone, searchLabel).fill("chair");
  await phone.saveScreenshot("search/results");
  await getInput(phone, searchLabel).fill("teapot");
  await phone.saveScreenshot("search/no-results");
});
